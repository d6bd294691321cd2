import { getImagerySetting, listPillars, type Pillar, type Pillars, STEMS } from '@/engine';
import { BRANCH_MOTIFS } from './artwork/branchMotifs';
import {
    DAYLIT_SKY,
    FAR_RIDGE,
    FOREGROUND_BANK,
    HEADLAND,
    HILL,
    NEAR_RIDGE,
    NIGHT_SKY,
    OPEN_WATER,
    PLAIN,
    SEASON_PARTICLES,
    SKY,
} from './artwork/sceneryMotifs';
import type { Motif } from './artwork/shapes';
import { BOAT, FIELD, JEWELS, LANTERN, MOUNTAIN, RAIN_CLOUD, ROCK, SUN, TALL_TREE, VINE } from './artwork/stemMotifs';

interface Placement {
    x: number;
    y: number;
    scale: number;
    /** From 0 in the foreground to 1, where a surface has the colour of the sky. */
    haze: number;
    isMirrored?: boolean;
}

export interface SceneLayer extends Placement {
    motif: Motif;
}

// From back to front: year, month, hour, day. Sides alternate, so a tall motif never hides the pillar behind it.
const FOUR_PILLAR_SITES: Placement[] = [
    { x: 276, y: 204, scale: 0.66, haze: 0.24, isMirrored: true },
    { x: 88, y: 238, scale: 0.8, haze: 0.15 },
    { x: 264, y: 296, scale: 0.94, haze: 0.07, isMirrored: true },
    { x: 110, y: 364, scale: 1.14, haze: 0 },
];
const THREE_PILLAR_SITES: Placement[] = [
    { x: 92, y: 214, scale: 0.74, haze: 0.22 },
    { x: 258, y: 276, scale: 0.98, haze: 0.1, isMirrored: true },
    { x: 114, y: 360, scale: 1.18, haze: 0 },
];
const STEM_OFFSET_X = -56;
const BRANCH_OFFSET_X = 20;
const SOLE_BRANCH_SCALE = 1.12;

/** The stems that stand beside their own branch. The other four belong to the sky, the horizon and the water. */
const STANDING_STEM_MOTIFS: Partial<Record<string, Motif>> = {
    甲: TALL_TREE,
    乙: VINE,
    丁: LANTERN,
    己: FIELD,
    庚: ROCK,
    辛: JEWELS,
};

// One placement for each occurrence of a stem, of which a chart has at most four.
const SUN_PLACEMENTS: Placement[] = [
    { x: 268, y: 62, scale: 1, haze: 0 },
    { x: 324, y: 34, scale: 0.52, haze: 0 },
    { x: 220, y: 26, scale: 0.42, haze: 0 },
    { x: 336, y: 74, scale: 0.34, haze: 0 },
];
const MOUNTAIN_PLACEMENTS: Placement[] = [
    { x: 166, y: 184, scale: 1, haze: 0.12 },
    { x: 56, y: 184, scale: 0.8, haze: 0.26, isMirrored: true },
    { x: 312, y: 184, scale: 0.62, haze: 0.3 },
    { x: 244, y: 184, scale: 0.66, haze: 0.42, isMirrored: true },
];
const CLOUD_PLACEMENTS: Placement[] = [
    { x: 76, y: 56, scale: 1, haze: 0 },
    { x: 172, y: 36, scale: 0.68, haze: 0.12 },
    { x: 318, y: 112, scale: 0.56, haze: 0.16 },
    { x: 228, y: 104, scale: 0.48, haze: 0.2 },
];
const BOAT_PLACEMENTS: Placement[] = [
    { x: 190, y: 238, scale: 0.78, haze: 0.08 },
    { x: 214, y: 350, scale: 0.7, haze: 0.03, isMirrored: true },
    { x: 170, y: 198, scale: 0.42, haze: 0.2 },
    { x: 140, y: 192, scale: 0.32, haze: 0.25 },
];
/** How far the sun sinks at dawn and dusk. */
const LOW_SUN_OFFSET_Y = 26;

function positionBackdrop(motif: Motif, haze = 0): SceneLayer {
    return { motif, x: 0, y: 0, scale: 1, haze };
}

function composeSite({ stem, branch }: Pillar, site: Placement, ground: Motif): SceneLayer[] {
    const scaleX = site.isMirrored ? -site.scale : site.scale;
    const stemMotif = STANDING_STEM_MOTIFS[STEMS[stem]];
    const groundLayer = { ...site, motif: ground };
    const branchLayer = { ...site, motif: BRANCH_MOTIFS[branch] };
    if (!stemMotif) {
        return [groundLayer, { ...branchLayer, scale: site.scale * SOLE_BRANCH_SCALE }];
    }
    return [
        groundLayer,
        { ...branchLayer, x: site.x + BRANCH_OFFSET_X * scaleX },
        { ...site, motif: stemMotif, x: site.x + STEM_OFFSET_X * scaleX },
    ];
}

/** The layers of a chart's landscape from back to front, with one motif for each stem and each branch. */
export function composeScene(pillars: Pillars): SceneLayer[] {
    const { season, light } = getImagerySetting(pillars);
    const positionStem = (hanja: string, motif: Motif, placements: Placement[]): SceneLayer[] =>
        listPillars(pillars)
            .filter(({ pillar }) => STEMS[pillar.stem] === hanja)
            .map((_, index) => ({ ...placements[index], motif }))
            .reverse();

    const sunOffsetY = light === 'dawn' || light === 'dusk' ? LOW_SUN_OFFSET_Y : 0;
    const boats = positionStem('壬', BOAT, BOAT_PLACEMENTS);
    const hasOpenWater = boats.length > 0;
    const sites = pillars.hour ? FOUR_PILLAR_SITES : THREE_PILLAR_SITES;
    const pillarsByDepth = [pillars.year, pillars.month, pillars.hour, pillars.day].filter((pillar) => pillar !== null);

    return [
        positionBackdrop(SKY),
        positionBackdrop(light === 'night' ? NIGHT_SKY : DAYLIT_SKY),
        ...positionStem('丙', SUN, SUN_PLACEMENTS).map((sun) => ({ ...sun, y: sun.y + sunOffsetY })),
        positionBackdrop(FAR_RIDGE, 0.55),
        ...positionStem('戊', MOUNTAIN, MOUNTAIN_PLACEMENTS),
        positionBackdrop(NEAR_RIDGE, 0.36),
        ...positionStem('癸', RAIN_CLOUD, CLOUD_PLACEMENTS),
        hasOpenWater ? positionBackdrop(OPEN_WATER, 0.1) : positionBackdrop(PLAIN, 0.34),
        ...boats,
        ...pillarsByDepth.flatMap((pillar, index) => composeSite(pillar, sites[index], hasOpenWater ? HEADLAND : HILL)),
        positionBackdrop(FOREGROUND_BANK),
        positionBackdrop(SEASON_PARTICLES[season]),
    ];
}
