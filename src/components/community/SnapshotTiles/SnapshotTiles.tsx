import { View } from 'react-native';
import PillarTiles from '@/components/terms/PillarTiles/PillarTiles';
import { PILLAR_COLUMN_ORDER } from '@/Constants';
import type { Pillars } from '@/engine';
import { styles } from './SnapshotTiles.styles';

interface SnapshotTilesProps {
    pillars: Pillars;
    size: number;
}

/** The eight characters of a chart, or six when its hour is unknown. */
export default function SnapshotTiles({ pillars, size }: SnapshotTilesProps) {
    return (
        <View style={styles.row}>
            {PILLAR_COLUMN_ORDER.map((position) => {
                const pillar = pillars[position];
                return pillar && <PillarTiles key={position} pillar={pillar} size={size} direction="column" />;
            })}
        </View>
    );
}
