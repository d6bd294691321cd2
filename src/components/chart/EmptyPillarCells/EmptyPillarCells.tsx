import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import type { GlossaryKey } from '@/types/glossary';
import { type ColumnMetrics, isTileRow } from '../PillarBoard/columnMetrics';
import { styles } from './EmptyPillarCells.styles';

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
            {metrics.rows.map((row) => (
                <View key={row} style={isTileRow(row) ? tileStyle : rowStyle}>
                    <AppText tone="secondary" isDense>
                        {UNKNOWN_VALUE}
                    </AppText>
                </View>
            ))}
        </TermButton>
    );
}
