import type { Point } from '@/components/drawing/geometry';
import type { StrengthSeries } from '@/engine';

export const PLOT_HEIGHT = 148;
export const SCORE_TICKS = [1, 4, 7, 10];

const MIN_SCORE = 1;
const MAX_SCORE = 10;
const PLOT_PADDING = 11;
const COLUMN_PADDING = 3;
const MAX_LANE_WIDTH = 8;

export function toPlotY(score: number): number {
    return PLOT_PADDING + ((MAX_SCORE - score) / (MAX_SCORE - MIN_SCORE)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** The points of each line. Each line has its own lane within a column, so equal scores sit side by side. */
export function layOutLines(seriesList: readonly StrengthSeries[], columnWidth: number): Point[][] {
    const laneWidth = Math.min(MAX_LANE_WIDTH, (columnWidth - 2 * COLUMN_PADDING) / seriesList.length);
    return seriesList.map(({ points }, lane) => {
        const laneOffset = (lane - (seriesList.length - 1) / 2) * laneWidth;
        return points.map(({ score }, column) => ({ x: (column + 0.5) * columnWidth + laneOffset, y: toPlotY(score) }));
    });
}
