import { Sizes } from '@/Theme';
import type { Language } from '@/types/settings';

const MAX_TILE_SIZE = 44;
/** Room around a tile for the ring that marks the day stem or a void branch. */
const TILE_RING_SPACE = 6;
/** The narrowest column that holds the longest word at the smallest text size. */
const MIN_TEXT_WIDTH = 42;
const MIN_REGULAR_WIDTH = 60;
/** The column widths at which the longest English term fits on one line. */
const MIN_ENGLISH_WIDTH = { body: 100, caption: 76, micro: 70 };
const TWO_LINE_ROW_HEIGHT = 30;
const ROW_LABEL_WIDTH = 42;

const COMPACT_ROWS = [
    'stemTenGod',
    'stem',
    'branch',
    'branchTenGod',
    'hiddenStems',
    'lifeStage',
    'twelveStar',
] as const;
const REGULAR_ROWS = [...COMPACT_ROWS, 'napeum'] as const;

export type BoardRow = (typeof REGULAR_ROWS)[number];

/** The sizes that every column of a board shares, which keeps their rows aligned. */
export interface ColumnMetrics {
    /** 0 when the board is too narrow for row labels. */
    rowLabelWidth: number;
    columnWidth: number;
    /** The rows under a column's heading. */
    rows: readonly BoardRow[];
    tileSize: number;
    rowHeight: number;
    /** The system font scale, limited to what the column can hold. */
    fontScale: number;
    textVariant: 'body' | 'caption' | 'micro';
    hasTwoLineRows: boolean;
    /** A compact column has short titles, smaller hidden stems and no sound element. */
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

export function getColumnMetrics(
    boardWidth: number,
    columnCount: number,
    language: Language,
    systemFontScale: number,
): ColumnMetrics {
    const scaledLabelWidth = ROW_LABEL_WIDTH * systemFontScale;
    const hasRowLabels = boardWidth - scaledLabelWidth >= columnCount * MIN_REGULAR_WIDTH;
    const rowLabelWidth = hasRowLabels ? scaledLabelWidth : 0;
    const columnWidth = (boardWidth - rowLabelWidth) / columnCount;
    const isCompact = columnWidth < MIN_REGULAR_WIDTH;
    const fontScale = Math.max(1, Math.min(systemFontScale, columnWidth / MIN_TEXT_WIDTH));
    const textWidth = columnWidth / fontScale;
    const hasTwoLineRows = language === 'en' && textWidth < MIN_ENGLISH_WIDTH.micro;
    return {
        rowLabelWidth,
        columnWidth,
        rows: isCompact ? COMPACT_ROWS : REGULAR_ROWS,
        tileSize: Math.min(MAX_TILE_SIZE, Math.floor(columnWidth) - TILE_RING_SPACE),
        rowHeight: fontScale * (hasTwoLineRows ? TWO_LINE_ROW_HEIGHT : Sizes.denseTouchTarget),
        fontScale,
        textVariant: getTextVariant(textWidth, language),
        hasTwoLineRows,
        isCompact,
    };
}

export function isTileRow(row: BoardRow): boolean {
    return row === 'stem' || row === 'branch';
}

export function getRowHeight(row: BoardRow, { tileSize, rowHeight }: ColumnMetrics): number {
    return isTileRow(row) ? tileSize + TILE_RING_SPACE : rowHeight;
}
