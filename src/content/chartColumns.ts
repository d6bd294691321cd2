import { PILLAR_COLUMN_ORDER } from '@/Constants';
import type { PillarPosition, Pillars } from '@/engine';
import type { ChartColumn, ColumnLabel } from '@/types/chartColumn';
import type { GlossaryKey } from '@/types/glossary';

export function listNatalColumns(pillars: Pillars): ChartColumn<PillarPosition>[] {
    return PILLAR_COLUMN_ORDER.map((label) => ({ label, pillar: pillars[label] }));
}

export function isNatalLabel(label: ColumnLabel): label is PillarPosition {
    return PILLAR_COLUMN_ORDER.some((position) => position === label);
}

export function getColumnKey(label: ColumnLabel): GlossaryKey {
    return isNatalLabel(label) ? `pillar.${label}` : `luck.${label}`;
}
