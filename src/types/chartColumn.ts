import type { Pillar, PillarPosition } from '@/engine';

export type LuckColumnLabel = 'major' | 'yearly' | 'monthly';

export type ColumnLabel = PillarPosition | LuckColumnLabel;

export interface ChartColumn<Label extends ColumnLabel = ColumnLabel> {
    label: Label;
    /** `null` for an unknown hour, and for major luck before the first period. */
    pillar: Pillar | null;
}
