import { View } from 'react-native';
import Tile from '@/components/terms/Tile/Tile';
import AppText from '@/components/ui/AppText/AppText';
import type { FlowNode } from '@/types/working';
import { LARGE_TILE_SIZE, SMALL_TILE_SIZE, styles } from './FlowNodeView.styles';

/** The number of large tiles that fit a third of the narrowest phone. */
const MAX_LARGE_TILE_COUNT = 2;
const WIDE_NODE_TILE_COUNT = 5;

interface FlowNodeViewProps {
    node: FlowNode;
}

export default function FlowNodeView({ node: { value, caption, absentIndexes } }: FlowNodeViewProps) {
    const tileCount = typeof value === 'string' ? 0 : value.flat().length;
    const tileSize = tileCount > MAX_LARGE_TILE_COUNT ? SMALL_TILE_SIZE : LARGE_TILE_SIZE;

    return (
        <View style={[styles.node, tileCount >= WIDE_NODE_TILE_COUNT && styles.wideNode]}>
            <View style={styles.value}>
                {typeof value === 'string' ? (
                    <AppText variant="subtitle" isDense style={styles.text}>
                        {value}
                    </AppText>
                ) : (
                    value.map((group, groupIndex) => (
                        <View
                            key={groupIndex}
                            style={[styles.group, absentIndexes?.includes(groupIndex) && styles.absent]}
                        >
                            {group.map(({ kind, index }, position) => (
                                <Tile key={position} kind={kind} index={index} size={tileSize} />
                            ))}
                        </View>
                    ))
                )}
            </View>
            <AppText tone="secondary" isDense style={styles.text}>
                {caption}
            </AppText>
        </View>
    );
}
