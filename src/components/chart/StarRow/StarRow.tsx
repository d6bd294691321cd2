import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { getColumnKey } from '@/content/chartColumns';
import { createStarConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import type { StarMatch } from '@/engine';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useLanguage } from '@/hooks/useLanguage';
import type { ColumnLabel } from '@/types/chartColumn';
import { styles } from './StarRow.styles';

const HEADING_WIDTHS = { en: 56, ko: 36 };

interface StarRowProps {
    label: ColumnLabel;
    matches: StarMatch<ColumnLabel>[];
    emptyText?: string;
}

export default function StarRow({ label, matches, emptyText }: StarRowProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const headingWidth = HEADING_WIDTHS[language] * useDenseFontScale();

    return (
        <View
            role="group"
            aria-label={t('stars.pillarGroup', { pillar: getTermTitle(getColumnKey(label), language) })}
            style={styles.row}
        >
            <AppText tone="secondary" isDense style={[styles.heading, { width: headingWidth }]}>
                {t(`column.${label}`)}
            </AppText>
            <ChipGroup style={styles.chips}>
                {matches.map((match) => (
                    <TermChip key={match.key} concept={createStarConcept(match)} />
                ))}
                {matches.length === 0 && <AppText tone="secondary">{emptyText}</AppText>}
            </ChipGroup>
        </View>
    );
}
