import { useMemo, useState } from 'react';
import { findPeriodSpan, type PeriodSpan, type PillarPosition } from '@/engine';
import { useCurrentChart } from './useCurrentChart';
import { useNow } from './useNow';

export type OverlayUnit = PillarPosition | 'none';

export interface PeriodOverlay {
    unit: OverlayUnit;
    /** `null` when `unit` is `none`. */
    span: PeriodSpan | null;
    isCurrent: boolean;
    selectUnit: (unit: OverlayUnit) => void;
    /** `null` follows the present moment. */
    selectInstant: (instant: number | null) => void;
}

/** The period whose stars the compass overlays, under the open chart's clock settings. */
export function usePeriodOverlay(): PeriodOverlay {
    const { profile } = useCurrentChart();
    const now = useNow();
    const [unit, selectUnit] = useState<OverlayUnit>('none');
    const [selectedInstant, selectInstant] = useState<number | null>(null);
    const instant = selectedInstant ?? now;
    const span = useMemo(
        () => (unit === 'none' ? null : findPeriodSpan(unit, instant, profile)),
        [unit, instant, profile],
    );
    const isCurrent = span !== null && now >= span.startInstant && now < span.endInstant;

    return { unit, span, isCurrent, selectUnit, selectInstant };
}
