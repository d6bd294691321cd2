import { getSexagenaryIndex, SEXAGENARY_CYCLE, type Pillar } from '../sexagenary';
import { parseElement, type Element } from './elements';

const NAPEUM_NAMES = [
    '海中金', // 甲子 乙丑
    '爐中火', // 丙寅 丁卯
    '大林木', // 戊辰 己巳
    '路傍土', // 庚午 辛未
    '劍鋒金', // 壬申 癸酉
    '山頭火', // 甲戌 乙亥
    '澗下水', // 丙子 丁丑
    '城頭土', // 戊寅 己卯
    '白蠟金', // 庚辰 辛巳
    '楊柳木', // 壬午 癸未
    '泉中水', // 甲申 乙酉
    '屋上土', // 丙戌 丁亥
    '霹靂火', // 戊子 己丑
    '松柏木', // 庚寅 辛卯
    '長流水', // 壬辰 癸巳
    '砂中金', // 甲午 乙未
    '山下火', // 丙申 丁酉
    '平地木', // 戊戌 己亥
    '壁上土', // 庚子 辛丑
    '金箔金', // 壬寅 癸卯
    '覆燈火', // 甲辰 乙巳
    '天河水', // 丙午 丁未
    '大驛土', // 戊申 己酉
    '釵釧金', // 庚戌 辛亥
    '桑柘木', // 壬子 癸丑
    '大溪水', // 甲寅 乙卯
    '砂中土', // 丙辰 丁巳
    '天上火', // 戊午 己未
    '石榴木', // 庚申 辛酉
    '大海水', // 壬戌 癸亥
] as const;

/** The hanja name of a sound element, which is its glossary id in the `napeum` category. */
export type Napeum = (typeof NAPEUM_NAMES)[number];

/** A sound element, its element and the two pillars that share it. */
export interface NapeumRow {
    napeum: Napeum;
    element: Element;
    pillars: Pillar[];
}

/** The sound element (納音) of a pillar. */
export function getNapeum(pillar: Pillar): Napeum {
    return NAPEUM_NAMES[Math.floor(getSexagenaryIndex(pillar) / 2)];
}

/** A pillar's row of the sound element table. */
export function getNapeumRow(pillar: Pillar): NapeumRow {
    const napeum = getNapeum(pillar);
    return {
        napeum,
        element: parseElement(napeum.slice(-1)),
        pillars: SEXAGENARY_CYCLE.filter((candidate) => getNapeum(candidate) === napeum),
    };
}
