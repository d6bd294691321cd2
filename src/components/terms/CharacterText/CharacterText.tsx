import { Text } from 'react-native';
import { DENSE_MAX_FONT_SCALE } from '@/Constants';
import { type CharacterKind, formatCharacter, getCharacterElement } from '@/content/characters';
import { useSetting } from '@/hooks/useSettings';
import { ElementColors, FontSizes } from '@/Theme';
import { styles } from '../Tile/Tile.styles';

const LINE_HEIGHT_RATIO = 1.35;

interface CharacterTextProps {
    characters: readonly { kind: CharacterKind; index: number }[];
    fontSize?: number;
}

/** Stems and branches as text in their elements' colours, in the script chosen in Settings. */
export default function CharacterText({ characters, fontSize = FontSizes.subtitle }: CharacterTextProps) {
    const script = useSetting('script');

    return (
        <Text
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            style={[styles[script], { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }]}
        >
            {characters.map(({ kind, index }, position) => (
                <Text key={position} style={{ color: ElementColors[getCharacterElement(kind, index)].text }}>
                    {formatCharacter(kind, index, script)}
                </Text>
            ))}
        </Text>
    );
}
