import type { StyleProp, ViewStyle } from 'react-native';
import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { Concept } from '@/types/concept';
import TermButton from '../TermButton/TermButton';
import { styles } from './TermLabel.styles';

interface TermLabelProps extends Pick<AppTextProps, 'variant' | 'tone'> {
    concept: Concept;
    isShort?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A term's name in a table cell. */
export default function TermLabel({ concept, isShort, variant, tone, style }: TermLabelProps) {
    const language = useLanguage();

    return (
        <TermButton concept={concept} style={[styles.cell, style]}>
            <AppText variant={variant} tone={tone} isDense style={styles.text}>
                {isShort ? getTermShortTitle(concept.key, language) : getTermTitle(concept.key, language)}
            </AppText>
        </TermButton>
    );
}
