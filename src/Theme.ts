export const Colors = {
    screen: '#1E1E1E',
    bar: '#252525',
    card: '#363636',
    divider: '#4A4A4A',
    switchTrack: '#707070',
    text: '#E0E0E0',
    textSecondary: '#A8A8A8',
    /** For actions and selection. Below 4.5:1 on `card`, so use it there for icons and outlines only. */
    accent: '#FF7043',
    accentSurface: '#3D2620',
    onAccent: '#1E1E1E',
    error: '#FF8A94',
    backdrop: '#000000',
    ripple: 'rgba(224, 224, 224, 0.16)',
} as const;

export const CalendarColors = { holiday: '#FF8A94', saturday: '#8AB8FF', solarTerm: '#F2C94C' } as const;

/** `tile`, `outline` and `onTile` draw a tile; `text` is the element as text on a dark surface. */
export const ElementColors = {
    wood: { tile: '#237A45', outline: '#237A45', onTile: '#FFFFFF', text: '#6FCF8B' },
    fire: { tile: '#C62839', outline: '#C62839', onTile: '#FFFFFF', text: '#FF8A94' },
    earth: { tile: '#E3B53B', outline: '#E3B53B', onTile: '#1E1E1E', text: '#F2C94C' },
    metal: { tile: '#ECECEC', outline: '#ECECEC', onTile: '#1E1E1E', text: '#F0F0F0' },
    water: { tile: '#101B2E', outline: '#6F8FBF', onTile: '#FFFFFF', text: '#8AB8FF' },
} as const;

export const RelationColors = { harmony: '#6FCF8B', conflict: '#FF8A94' } as const;

/** The two ends of each climate axis: cold and warm, dry and wet. */
export const ClimateColors = {
    warmth: { negative: '#8AB8FF', positive: '#FF8A94' },
    wetness: { negative: '#F2C94C', positive: '#5FD0D0' },
} as const;

/** By pillar, because stems can share an element. The hues avoid those of wood, fire, earth and water. */
export const GraphColors = { year: '#D4E157', month: '#CE9BFF', day: '#FFFFFF', hour: '#35C6D9' } as const;

export const CompassColors = { natal: Colors.text, period: '#5FD0D0' } as const;

export const Radii = { card: 15, button: 20, tile: 10, input: 7 } as const;

export const FontSizes = { title: 20, subtitle: 15, reading: 15, body: 13, caption: 11, micro: 10 } as const;

/** Each weight is its own family: Android ignores a loaded font when `fontWeight` is also set. */
export const FontFamilies = {
    regular: 'Pretendard-Regular',
    bold: 'Pretendard-Bold',
    hanja: 'NotoSerifKR-Hanja',
} as const;

export const Spacing = { tight: 4, small: 6, gutter: 10, medium: 14, large: 20 } as const;

export const Sizes = {
    header: 55,
    tabBar: 70,
    touchTarget: 44,
    denseTouchTarget: 24,
    icon: 24,
    smallIcon: 18,
    rowTile: 36,
    maxContentWidth: 640,
} as const;

export const Durations = { transition: 200 } as const;
