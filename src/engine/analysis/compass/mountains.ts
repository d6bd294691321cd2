import { BRANCHES, floorMod, STEMS } from '../../sexagenary';

export const MOUNTAIN_DEGREES = 15;
export const SECTOR_DEGREES = 45;

/** The hanja of the eight trigrams clockwise from north; the sector of index i is centred on 45i°. */
export const TRIGRAMS = '坎艮震巽離坤兌乾';

const MOUNTAIN_HANJA = '子癸丑艮寅甲卯乙辰巽巳丙午丁未坤申庚酉辛戌乾亥壬';

/** One of the 24 directions (二十四山), spanning `bearing` ± 7.5°. Its glossary key is `${category}.${hanja}`. */
export interface Mountain {
    readonly hanja: string;
    readonly category: 'stem' | 'branch' | 'trigram';
    /** Degrees clockwise from north. */
    readonly bearing: number;
    /** The hanja of the trigram whose 45° sector contains this mountain. */
    readonly sector: string;
}

function getCategory(hanja: string): Mountain['category'] {
    if (STEMS.includes(hanja)) {
        return 'stem';
    }
    return BRANCHES.includes(hanja) ? 'branch' : 'trigram';
}

/** The 24 mountains clockwise from 子 at 0°. */
export const MOUNTAINS: readonly Mountain[] = [...MOUNTAIN_HANJA].map((hanja, index) => {
    const bearing = index * MOUNTAIN_DEGREES;
    const sector = TRIGRAMS[Math.round(bearing / SECTOR_DEGREES) % TRIGRAMS.length];
    return { hanja, category: getCategory(hanja), bearing, sector };
});

/** The mountain that spans `bearing`, which may be any number of degrees. */
export function getMountainAt(bearing: number): Mountain {
    return MOUNTAINS[floorMod(Math.round(bearing / MOUNTAIN_DEGREES), MOUNTAINS.length)];
}
