import type { ImagerySetting, Light, Season } from '@/engine';

type Lighting = Light | 'neutral';

// Surface colours under white light.
const MATERIAL_COLORS = {
    bark: '#7A4A35',
    soil: '#96623C',
    sand: '#EBD3A0',
    charcoal: '#372C2E',
    ash: '#6B5852',
    stone: '#A3A6AE',
    stoneLight: '#DCDDDF',
    stoneShade: '#6A7080',
    roof: '#364358',
    plaster: '#F8EEDA',
    lacquer: '#C23F32',
    bronze: '#D9A441',
    pine: '#23604E',
    jade: '#1F8F74',
    jadeLight: '#74D6B0',
    ink: '#121C33',
    foam: '#EFFAFB',
    snow: '#FFFFFF',
    petal: '#EE5577',
    petalLight: '#FFE0E6',
    violet: '#7B63D6',
    cloud: '#E9EEF5',
    cloudShade: '#8497B3',
};

// prettier-ignore
const SEASON_COLORS = {
    spring: { ground: '#9CCB6E', groundLight: '#DDEBA6', groundShade: '#4E9160', ridge: '#6CA5A4', ridgeShade: '#487F8C', leaf: '#3E9455', leafLight: '#F9C3D2', crop: '#C5E06C', water: '#55B4CB', willow: '#5BA844', bank: '#24564A' },
    summer: { ground: '#52A85C', groundLight: '#B4D974', groundShade: '#226E4E', ridge: '#3E9490', ridgeShade: '#266B7A', leaf: '#17603F', leafLight: '#7FC850', crop: '#A9DB54', water: '#2A9CC9', willow: '#247A42', bank: '#12443A' },
    autumn: { ground: '#DBA348', groundLight: '#F4DA92', groundShade: '#A05E30', ridge: '#B07F6C', ridgeShade: '#7F5C66', leaf: '#B93A2A', leafLight: '#F28A36', crop: '#FAD658', water: '#3F97B0', willow: '#9A8A26', bank: '#5A3026' },
    winter: { ground: '#F6F9FD', groundLight: '#B9CCE4', groundShade: '#7D98BC', ridge: '#93AACB', ridgeShade: '#6A81AC', leaf: '#2F6660', leafLight: '#FFFFFF', crop: '#E8EFF8', water: '#5A92BF', willow: '#7C93A0', bank: '#34496E' },
} satisfies Record<Season, Record<string, string>>;

/** The sky's gradient from the zenith to the horizon. */
const SKY_COLORS: Record<Season, Record<Lighting, [string, string, string]>> = {
    spring: {
        dawn: ['#8D9BD8', '#F3BCCB', '#FFEBC8'],
        day: ['#6FBDE8', '#B5E1F0', '#F6F6DF'],
        dusk: ['#564C9A', '#D97FA4', '#FFC79A'],
        night: ['#161A45', '#33377A', '#77639F'],
        neutral: ['#DCD8C2', '#EEE5D2', '#F9EDE2'],
    },
    summer: {
        dawn: ['#5FA0D0', '#C3DAD9', '#FFE6AE'],
        day: ['#2B8FDD', '#7CCBF0', '#E0F6EE'],
        dusk: ['#414794', '#E5707A', '#FFC46B'],
        night: ['#081C3D', '#144272', '#35809A'],
        neutral: ['#CFD8C2', '#E6E7D0', '#F5F1DC'],
    },
    autumn: {
        dawn: ['#7F95BF', '#EFC2AC', '#FFE6B0'],
        day: ['#3F93CF', '#9BD0E4', '#FBEFD0'],
        dusk: ['#542F6B', '#D65A50', '#FFB557'],
        night: ['#15153A', '#35306A', '#855A7C'],
        neutral: ['#DFCDB0', '#EFDFC3', '#F9EDD6'],
    },
    winter: {
        dawn: ['#7486C2', '#CDBBDD', '#FFE0D2'],
        day: ['#6FA3D6', '#B2D0EA', '#EEF4F9'],
        dusk: ['#363C80', '#9A73AE', '#F9B5A0'],
        night: ['#09122F', '#1B3161', '#4A6DA3'],
        neutral: ['#B9C0C8', '#D6D8D8', '#EEEBE4'],
    },
};

/** `illuminant` is multiplied into every surface colour. */
const LIGHT_COLORS: Record<Lighting, { illuminant: string; sun: string; window: string; rain: string }> = {
    dawn: { illuminant: '#F7E2E4', sun: '#FF7A59', window: '#FFD27A', rain: '#5F7FB8' },
    day: { illuminant: '#FFFFFF', sun: '#FFD23F', window: '#8A5A3C', rain: '#3670B0' },
    dusk: { illuminant: '#DDA9AE', sun: '#FFDD8A', window: '#FFD27A', rain: '#F1E4FA' },
    night: { illuminant: '#6678B4', sun: '#F2603F', window: '#FFD27A', rain: '#A9C4F0' },
    neutral: { illuminant: '#F7F1E6', sun: '#E2533B', window: '#8A5A3C', rain: '#5F7FA8' },
};

// Sources of light, which neither the illuminant nor the haze changes.
const EMISSIVE_COLORS = {
    flame: '#FF6F36',
    glow: '#FFD873',
    starlight: '#FFFBEF',
    gem: '#B9E4FA',
    gemShade: '#7C9BE6',
};

type SurfaceColorName = keyof typeof MATERIAL_COLORS | keyof (typeof SEASON_COLORS)[Season];

export type ColorName =
    SurfaceColorName | keyof typeof EMISSIVE_COLORS | 'sun' | 'window' | 'rain' | 'zenith' | 'sky' | 'horizon';

export type Palette = Record<ColorName, string>;

/** Combines two `#RRGGBB` colours channel by channel. */
function blendColors(first: string, second: string, blendChannel: (first: number, second: number) => number): string {
    const channels = [1, 3, 5].map((offset) =>
        blendChannel(parseInt(first.slice(offset, offset + 2), 16), parseInt(second.slice(offset, offset + 2), 16)),
    );
    return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** The colours of one depth of the scene. `haze`, from 0 to 1, fades distant surfaces into the sky. */
export function createPalette({ season, light }: ImagerySetting, haze: number): Palette {
    const lighting = light ?? 'neutral';
    const [zenith, sky, horizon] = SKY_COLORS[season][lighting];
    const { illuminant, ...lightColors } = LIGHT_COLORS[lighting];
    const surfaceEntries = Object.entries({ ...MATERIAL_COLORS, ...SEASON_COLORS[season] }).map(([name, color]) => {
        const litColor = blendColors(color, illuminant, (surface, source) => (surface * source) / 255);
        return [name, blendColors(litColor, sky, (near, far) => near + (far - near) * haze)];
    });
    const surfaceColors = Object.fromEntries(surfaceEntries) as Record<SurfaceColorName, string>;
    return { ...surfaceColors, ...EMISSIVE_COLORS, ...lightColors, zenith, sky, horizon };
}
