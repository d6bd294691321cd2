import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { Concept } from '@/types/concept';
import { styles } from './FactRow.styles';

interface FactRowProps {
    concept: Concept;
    /** Defaults to the term's title. */
    label?: string;
    /** Drawn at the right, or under the label when it is too long for that. */
    value: string;
}

export default function FactRow({ concept, label, value }: FactRowProps) {
    const language = useLanguage();
    const title = label ?? getTermTitle(concept.key, language);

    return (
        <TermButton concept={concept} aria-label={`${title}: ${value}`} style={styles.row}>
            <AppText tone="secondary" style={styles.text}>
                {title}
            </AppText>
            <AppText style={styles.text}>{value}</AppText>
        </TermButton>
    );
}
