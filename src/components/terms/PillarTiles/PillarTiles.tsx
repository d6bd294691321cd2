import { Platform, View } from 'react-native';
import { formatPillarReading } from '@/content/characters';
import type { Pillar } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import Tile from '../Tile/Tile';
import { styles } from './PillarTiles.styles';

interface PillarTilesProps {
    pillar: Pillar;
    size: number;
    direction?: 'row' | 'column';
}

export default function PillarTiles({ pillar, size, direction = 'row' }: PillarTilesProps) {
    const language = useLanguage();

    return (
        <View
            // VoiceOver ignores the label without this. On Android it would add a second stop inside a row.
            accessible={Platform.OS === 'ios'}
            role="img"
            aria-label={formatPillarReading(pillar, language)}
            style={[styles.pair, { flexDirection: direction }]}
        >
            <Tile kind="stem" index={pillar.stem} size={size} />
            <Tile kind="branch" index={pillar.branch} size={size} />
        </View>
    );
}
