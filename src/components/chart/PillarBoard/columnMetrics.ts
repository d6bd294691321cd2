import { Sizes } from '@/Theme';
import type { Language } from '@/types/settings';

const MAX_TILE_SIZE = 50;
/** Room around a tile for the ring that marks the day stem or a void branch. */
const TILE_RING_SPACE = 6;
/** The narrowest column that holds the longest word at the smallest text size. */
const MIN_TEXT_WIDTH = 42;
const MIN_REGULAR_WIDTH = 64;
/** The column widths at which the longest English term fits on one line. */
const MIN_ENGLISH_WIDTH = { body: 100, caption: 82, micro: 70 };
const TWO_LINE_ROW_HEIGHT = 30;

/** The sizes that every column of a board shares, which keeps their rows aligned. */
export interface ColumnMetrics {
    tileSize: number;
    rowHeight: number;
    /** The system font scale, limited to what the column can hold. */
    fontScale: number;
    textVariant: 'body' | 'caption' | 'micro';
    /** A compact column has smaller hidden stems and no sound element. */
    isCompact: boolean;
}

function getTextVariant(textWidth: number, language: Language): ColumnMetrics['textVariant'] {
    if (language === 'ko') {
        return textWidth >= MIN_REGULAR_WIDTH ? 'body' : 'caption';
    }
    if (textWidth >= MIN_ENGLISH_WIDTH.body) {
        return 'body';
    }
    return textWidth >= MIN_ENGLISH_WIDTH.caption ? 'caption' : 'micro';
}

export function getColumnMetrics(columnWidth: number, language: Language, systemFontScale: number): ColumnMetrics {
    const fontScale = Math.max(1, Math.min(systemFontScale, columnWidth / MIN_TEXT_WIDTH));
    const textWidth = columnWidth / fontScale;
    const hasWrappedText = language === 'en' && textWidth < MIN_ENGLISH_WIDTH.micro;
    return {
        tileSize: Math.min(MAX_TILE_SIZE, Math.floor(columnWidth) - TILE_RING_SPACE),
        rowHeight: fontScale * (hasWrappedText ? TWO_LINE_ROW_HEIGHT : Sizes.denseTouchTarget),
        fontScale,
        textVariant: getTextVariant(textWidth, language),
        isCompact: columnWidth < MIN_REGULAR_WIDTH,
    };
}
