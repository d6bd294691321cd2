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
    spring: { ground: '#7FC46E', groundLight: '#D6F0A4', groundShade: '#4E9160', ridge: '#6CA5A4', ridgeShade: '#487F8C', leaf: '#3E9455', leafLight: '#F9C3D2', crop: '#C5E06C', water: '#55B4CB', willow: '#3F9440', bank: '#24564A', trail: '#F1DDB0' },
    summer: { ground: '#52A85C', groundLight: '#B4D974', groundShade: '#226E4E', ridge: '#3E9490', ridgeShade: '#266B7A', leaf: '#17603F', leafLight: '#7FC850', crop: '#A9DB54', water: '#2A9CC9', willow: '#247A42', bank: '#12443A', trail: '#EBD3A0' },
    autumn: { ground: '#E09E3E', groundLight: '#FCE49A', groundShade: '#A05E30', ridge: '#C47F62', ridgeShade: '#8C5566', leaf: '#B93A2A', leafLight: '#F28A36', crop: '#FAD658', water: '#3F97B0', willow: '#9A8A26', bank: '#5A3026', trail: '#FFF1CC' },
    winter: { ground: '#F6F9FD', groundLight: '#B9CCE4', groundShade: '#7D98BC', ridge: '#93AACB', ridgeShade: '#6A81AC', leaf: '#2F6660', leafLight: '#FFFFFF', crop: '#E8EFF8', water: '#5A92BF', willow: '#7C93A0', bank: '#34496E', trail: '#9DB2D2' },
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

/** A white surface takes the colour `highlight`, and a black one `shadow`. */
// prettier-ignore
const LIGHT_COLORS = {
    dawn: { highlight: '#FCEEF0', shadow: '#0C0620', sun: '#FF7A59', corona: '#FF9A6B', window: '#FFD27A', rain: '#5F7FB8' },
    day: { highlight: '#FFFFFF', shadow: '#000000', sun: '#FFD23F', corona: '#FFFBE0', window: '#8A5A3C', rain: '#3670B0' },
    dusk: { highlight: '#E4C6CC', shadow: '#06001C', sun: '#FFDD8A', corona: '#FFDD8A', window: '#FFD27A', rain: '#F1E4FA' },
    night: { highlight: '#8A9CE2', shadow: '#000024', sun: '#F2603F', corona: '#FF8A6B', window: '#FFD27A', rain: '#A9C4F0' },
    neutral: { highlight: '#FAF5EC', shadow: '#14100A', sun: '#E2533B', corona: '#F08A66', window: '#8A5A3C', rain: '#5F7FA8' },
} satisfies Record<Lighting, Record<string, string>>;

// Sources of light, which neither the lighting nor the haze changes.
const EMISSIVE_COLORS = {
    flame: '#FF6F36',
    glow: '#FFD873',
    starlight: '#FFFBEF',
    gem: '#B9E4FA',
    gemShade: '#7C9BE6',
};

type SurfaceColorName = keyof typeof MATERIAL_COLORS | keyof (typeof SEASON_COLORS)[Season];

export type ColorName =
    | SurfaceColorName
    | keyof typeof EMISSIVE_COLORS
    | 'sun'
    | 'corona'
    | 'window'
    | 'rain'
    | 'zenith'
    | 'sky'
    | 'horizon';

function interpolateNumber(from: number, to: number, ratio: number): number {
    return from + (to - from) * ratio;
}

/** Combines `#RRGGBB` colours channel by channel. */
function blendColors(colors: string[], blendChannel: (...channels: number[]) => number): string {
    const channels = [1, 3, 5].map((offset) =>
        blendChannel(...colors.map((color) => parseInt(color.slice(offset, offset + 2), 16))),
    );
    return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Looks up the colours of one depth of the scene. `haze`, from 0 to 1, fades distant surfaces into the sky. */
export function createPalette({ season, light }: ImagerySetting, haze: number): (name: ColorName) => string {
    const lighting = light ?? 'neutral';
    const [zenith, sky, horizon] = SKY_COLORS[season][lighting];
    const { highlight, shadow, ...lightColors } = LIGHT_COLORS[lighting];
    const hazeColor = blendColors([zenith, sky], (upper, lower) => (upper + lower) / 2);
    const surfaceColors = { ...MATERIAL_COLORS, ...SEASON_COLORS[season] };
    const colors = { ...surfaceColors, ...EMISSIVE_COLORS, ...lightColors, zenith, sky, horizon };

    const shadeChannel = (surface: number, low: number, high: number, far: number) =>
        interpolateNumber(interpolateNumber(low, high, surface / 255), far, haze);
    return (name) =>
        name in surfaceColors ? blendColors([colors[name], shadow, highlight, hazeColor], shadeChannel) : colors[name];
}
