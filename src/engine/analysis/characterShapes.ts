export const SHAPE_CHARACTERS = {
    hangingNeedle: '甲·辛·卯·午·申', // 懸針
    bentLeg: '乙·己·丑·巳', // 曲脚
    flatHead: '甲·丙·丁·壬·辰', // 平頭
    brokenCharacter: '甲·癸·未·申·酉', // 破字
    staff: '戊·庚·戌', // 杖刑
    silentCharacter: '丙·壬·寅·酉', // 聾啞
};

/** Glossary id in the `shape` category. */
export type CharacterShape = keyof typeof SHAPE_CHARACTERS;

const SHAPES = Object.keys(SHAPE_CHARACTERS) as CharacterShape[];

/** The shapes (字形) of one stem or branch, given as its hanja. */
export function getCharacterShapes(hanja: string): CharacterShape[] {
    return SHAPES.filter((shape) => SHAPE_CHARACTERS[shape].includes(hanja));
}
