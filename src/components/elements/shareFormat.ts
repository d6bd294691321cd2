import type { ElementTotals } from '@/engine';

export function formatWeight(weight: number): string {
    return weight.toFixed(1);
}

/** The count, weight and share columns of the table. */
export function formatShareFigures({ count, weight, percentage }: ElementTotals): string[] {
    return [String(count), formatWeight(weight), `${percentage}%`];
}
