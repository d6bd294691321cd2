import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { getColumnKey } from '@/content/chartColumns';
import { createStarConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import type { StarMatch } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { ColumnLabel } from '@/types/chartColumn';
import RowHeading from '../RowHeading/RowHeading';
import { styles } from './StarRow.styles';

interface StarRowProps {
    label: ColumnLabel;
    matches: StarMatch<ColumnLabel>[];
    emptyText?: string;
}

export default function StarRow({ label, matches, emptyText }: StarRowProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();

    return (
        <View
            role="group"
            aria-label={t('stars.pillarGroup', { pillar: getTermTitle(getColumnKey(label), language) })}
            style={styles.row}
        >
            <RowHeading label={label} style={styles.heading} />
            <ChipGroup style={styles.chips}>
                {matches.map((match) => (
                    <TermChip key={match.key} concept={createStarConcept(match)} />
                ))}
                {matches.length === 0 && <AppText tone="secondary">{emptyText}</AppText>}
            </ChipGroup>
        </View>
    );
}
