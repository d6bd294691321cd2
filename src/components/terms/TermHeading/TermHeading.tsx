import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes, Sizes } from '@/Theme';
import type { Concept } from '@/types/concept';
import TermButton from '../TermButton/TermButton';
import { styles } from './TermHeading.styles';

const HIT_SLOP = (Sizes.touchTarget - Sizes.denseTouchTarget) / 2;

interface TermHeadingProps {
    concept: Concept;
    /** Defaults to the term's title. */
    label?: string;
}

/** A card title that opens its own explanation. */
export default function TermHeading({ concept, label }: TermHeadingProps) {
    const language = useLanguage();
    const title = label ?? getTermTitle(concept.key, language);

    return (
        <TermButton concept={concept} aria-label={title} hitSlop={HIT_SLOP} style={styles.heading}>
            <AppText variant="subtitle" style={styles.title}>
                {title}
            </AppText>
            <Icon name="information-circle-outline" size={FontSizes.subtitle} />
        </TermButton>
    );
}
