import TermButton from '@/components/terms/TermButton/TermButton';
import type { AppTextProps } from '@/components/ui/AppText/AppText';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { Concept } from '@/types/concept';
import CellText from '../CellText/CellText';
import type { ColumnMetrics } from '../PillarBoard/columnMetrics';
import { styles } from './ColumnCell.styles';

interface ColumnCellProps {
    concept: Concept;
    metrics: ColumnMetrics;
    /** Defaults to the term's title, or its short title in a compact column. */
    label?: string;
    tone?: AppTextProps['tone'];
}

export default function ColumnCell({ concept, metrics, label, tone }: ColumnCellProps) {
    const language = useLanguage();
    const getTitle = metrics.isCompact ? getTermShortTitle : getTermTitle;

    return (
        <TermButton concept={concept} style={[styles.cell, { height: metrics.rowHeight }]}>
            <CellText
                variant={metrics.textVariant}
                tone={tone}
                hasTwoLines={metrics.hasTwoLineRows}
                maxFontSizeMultiplier={metrics.fontScale}
            >
                {label ?? getTitle(concept.key, language)}
            </CellText>
        </TermButton>
    );
}
