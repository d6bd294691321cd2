import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import type { GlossaryKey } from '@/types/glossary';
import type { ColumnMetrics } from '../PillarBoard/columnMetrics';
import { styles } from './EmptyPillarCells.styles';

const COMPACT_ROWS = ['stemTenGod', 'stem', 'branch', 'branchTenGod', 'hiddenStems', 'lifeStage', 'twelveStar'];
const ROWS = [...COMPACT_ROWS, 'napeum'];

interface EmptyPillarCellsProps {
    /** The glossary entry that explains why there is no pillar. */
    causeKey: GlossaryKey;
    metrics: ColumnMetrics;
}

/** A dash in place of each row of `PillarCells`. */
export default function EmptyPillarCells({ causeKey, metrics }: EmptyPillarCellsProps) {
    const tileStyle = [styles.cell, styles.tile, { width: metrics.tileSize, height: metrics.tileSize }];
    const rowStyle = [styles.cell, { height: metrics.rowHeight }];

    return (
        <TermButton concept={{ key: causeKey }}>
            {(metrics.isCompact ? COMPACT_ROWS : ROWS).map((row) => (
                <View key={row} style={row === 'stem' || row === 'branch' ? tileStyle : rowStyle}>
                    <AppText tone="secondary" isDense>
                        {UNKNOWN_VALUE}
                    </AppText>
                </View>
            ))}
        </TermButton>
    );
}
