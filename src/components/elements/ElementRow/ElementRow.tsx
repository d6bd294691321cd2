import { useTranslation } from 'react-i18next';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { getGlossaryEntry } from '@/content/glossary';
import { type Element, type ElementShare } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { ElementColors, Sizes } from '@/Theme';
import ElementFigures from '../ElementFigures/ElementFigures';
import ElementSources from '../ElementSources/ElementSources';
import { formatShareFigures } from '../shareFormat';

interface ElementRowProps {
    share: ElementShare;
    isExpanded: boolean;
    onToggle: (element: Element) => void;
}

export default function ElementRow({ share, isExpanded, onToggle }: ElementRowProps) {
    const { t } = useTranslation('analysis');
    const language = useLanguage();
    const { hanja, title } = getGlossaryEntry(`element.${share.element}`);
    const figures = formatShareFigures(share);
    const [characterCount, weight, percentage] = figures;

    return (
        <>
            <Touchable
                aria-label={t('elements.rowLabel', { element: title[language], characterCount, weight, percentage })}
                aria-expanded={isExpanded}
                onPress={() => onToggle(share.element)}
            >
                <ElementFigures
                    title={`${hanja} ${title[language]}`}
                    titleColor={ElementColors[share.element].text}
                    figures={figures}
                    accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={Sizes.smallIcon} />}
                />
            </Touchable>
            {isExpanded && <ElementSources share={share} />}
        </>
    );
}
