import { View } from 'react-native';
import { CHARACTER_KINDS, getCharacterKey } from '@/content/characters';
import type { Pillar } from '@/engine';
import CharacterText from '../CharacterText/CharacterText';
import TermButton from '../TermButton/TermButton';
import { styles } from './TermPillar.styles';

interface TermPillarProps {
    pillar: Pillar;
    fontSize?: number;
}

/** A `PillarText` whose stem and branch each open their explanation. */
export default function TermPillar({ pillar, fontSize }: TermPillarProps) {
    return (
        <View style={styles.pillar}>
            {CHARACTER_KINDS.map((kind) => (
                <TermButton
                    key={kind}
                    concept={{ key: getCharacterKey(kind, pillar[kind]) }}
                    style={[styles.character, styles[kind]]}
                >
                    <CharacterText characters={[{ kind, index: pillar[kind] }]} fontSize={fontSize} />
                </TermButton>
            ))}
        </View>
    );
}
