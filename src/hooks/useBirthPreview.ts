import { useWatch } from 'react-hook-form';
import { type Birth, type BirthEvidence, computePillars, explainBirth, type Pillars } from '@/engine';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import { parseBirthFields } from '@/services/chartForm/parseBirthFields';

interface BirthPreview {
    birth: Birth;
    pillars: Pillars;
    evidence: BirthEvidence;
}

/** Leaves out the hour while the time is incomplete. */
function parsePartialBirth(values: ChartFormValues): Birth | null {
    return parseBirthFields(values).birth ?? parseBirthFields({ ...values, isHourUnknown: true }).birth;
}

/** The birth in the enclosing chart form, with `overrides` applied; `null` while it is invalid. */
export function useBirthPreview(overrides?: Partial<ChartFormValues>): BirthPreview | null {
    const birth = useWatch({ compute: (values: ChartFormValues) => parsePartialBirth({ ...values, ...overrides }) });
    return birth && { birth, pillars: computePillars(birth).pillars, evidence: explainBirth(birth) };
}
