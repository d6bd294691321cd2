import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import type { GlossaryKey } from '@/types/glossary';
import { type BoardRow, type ColumnMetrics, getRowHeight } from '../PillarBoard/columnMetrics';
import { styles } from './RowLabels.styles';

const ROW_TERMS: Record<BoardRow, GlossaryKey> = {
    stemTenGod: 'basics.tenGods',
    stem: 'basics.heavenlyStems',
    branch: 'basics.earthlyBranches',
    branchTenGod: 'basics.tenGods',
    hiddenStems: 'basics.hiddenStems',
    lifeStage: 'basics.lifeStages',
    twelveStar: 'basics.twelveStars',
    napeum: 'basics.napeum',
};

interface RowLabelsProps {
    metrics: ColumnMetrics;
}

/** Names each row of the board and opens its overview. */
export default memo(function RowLabels({ metrics }: RowLabelsProps) {
    const { t } = useTranslation('chart');

    return (
        <View style={{ width: metrics.rowLabelWidth, paddingTop: metrics.rowHeight }}>
            {metrics.rows.map((row) => (
                <TermButton
                    key={row}
                    concept={{ key: ROW_TERMS[row] }}
                    style={[styles.label, { height: getRowHeight(row, metrics) }]}
                >
                    <AppText variant="micro" tone="secondary" isDense numberOfLines={1} style={styles.text}>
                        {t(`row.${row}`)}
                    </AppText>
                </TermButton>
            ))}
        </View>
    );
});
