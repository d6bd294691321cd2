import { memo } from 'react';
import { Text, View } from 'react-native';
import { type CharacterKind, formatCharacter, getCharacterElement } from '@/content/characters';
import { useSetting } from '@/hooks/useSettings';
import { ElementColors, Radii } from '@/Theme';
import { styles } from './Tile.styles';

const GLYPH_TO_TILE_RATIO = 0.6;
const CAPTIONED_GLYPH_TO_TILE_RATIO = 0.54;
const RADIUS_TO_TILE_RATIO = 0.22;

export interface TileProps {
    kind: CharacterKind;
    index: number;
    /** Side length in points. */
    size: number;
    /** A word under the glyph, for tiles of 36 points or more. */
    caption?: string;
}

/** A stem or branch on its element's colour, in the script chosen in Settings. */
export default memo(function Tile({ kind, index, size, caption }: TileProps) {
    const script = useSetting('script');
    const colors = ElementColors[getCharacterElement(kind, index)];
    const tileStyle = {
        width: size,
        height: size,
        borderRadius: Math.min(Radii.tile, size * RADIUS_TO_TILE_RATIO),
        borderColor: colors.outline,
        backgroundColor: colors.tile,
    };
    const captionHeight = caption ? styles.caption.lineHeight + styles.caption.marginBottom : 0;
    const glyphStyle = {
        color: colors.onTile,
        fontSize: Math.round(size * (caption ? CAPTIONED_GLYPH_TO_TILE_RATIO : GLYPH_TO_TILE_RATIO)),
        lineHeight: size - 2 * styles.tile.borderWidth,
        // iOS clips the top of a glyph whose line is shorter than its font, so margins make room for the caption.
        marginVertical: -captionHeight / 2,
    };

    return (
        <View style={[styles.tile, tileStyle]}>
            <Text allowFontScaling={false} style={[styles[script], glyphStyle]}>
                {formatCharacter(kind, index, script)}
            </Text>
            {caption !== undefined && (
                <Text allowFontScaling={false} style={[styles.caption, { color: colors.onTile }]}>
                    {caption}
                </Text>
            )}
        </View>
    );
});
