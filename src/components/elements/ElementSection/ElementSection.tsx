import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { computeElementDistribution, type Element, type Pillars, sumElementShares } from '@/engine';
import ElementFigures from '../ElementFigures/ElementFigures';
import ElementRadar from '../ElementRadar/ElementRadar';
import ElementRow from '../ElementRow/ElementRow';
import { formatShareFigures } from '../shareFormat';

interface ElementSectionProps {
    pillars: Pillars;
}

export default function ElementSection({ pillars }: ElementSectionProps) {
    const { t } = useTranslation('analysis');
    const [selectedElement, setSelectedElement] = useState<Element | null>(null);
    const shares = computeElementDistribution(pillars);
    const handleToggle = (element: Element) => setSelectedElement(element === selectedElement ? null : element);

    return (
        <Card
            title={<TermHeading concept={{ key: 'basics.elementWeights' }} />}
            accessory={
                <AppText tone="secondary">{t(pillars.hour ? 'elements.fourPillars' : 'elements.threePillars')}</AppText>
            }
        >
            <ElementRadar shares={shares} selectedElement={selectedElement} onToggle={handleToggle} />
            <View>
                <ElementFigures
                    figures={[t('elements.count'), t('elements.weight'), t('elements.share')]}
                    variant="caption"
                    tone="secondary"
                />
                {shares.map((share) => (
                    <ElementRow
                        key={share.element}
                        share={share}
                        isExpanded={share.element === selectedElement}
                        onToggle={handleToggle}
                    />
                ))}
                <ElementFigures
                    testID="element-total"
                    title={t('elements.total')}
                    figures={formatShareFigures(sumElementShares(shares))}
                    isBold
                />
            </View>
            <AppText variant="caption" tone="secondary">
                {t('elements.note')}
            </AppText>
        </Card>
    );
}
