import { type Birth, type BirthEvidence, type BirthJeol, type ClockEvidence, explainBirth } from '@/engine';
import type { CalculationStep, WorkingBlock } from '@/types/working';
import { formatDate, formatDateTime, formatTime } from '../dateFormat';
import { getTermTitle } from '../glossary';
import { formatSignedDuration, formatTermTime, formatUtcOffset } from './timeFormat';
import type { SubjectOf, Wording } from './wording';

function formatDegrees(degrees: number): string {
    const magnitude = `${Number(Math.abs(degrees).toFixed(3))}°`;
    return degrees < 0 ? `(−${magnitude})` : magnitude;
}

/** The birth on the solar calendar and the birthplace's clock. */
export function createBirthStep(birth: Birth, { solarDate, clock }: BirthEvidence, { t }: Wording): CalculationStep {
    const details: string[] = [];
    if (birth.calendarType !== 'solar') {
        details.push(t(`clock.${birth.calendarType}`, { date: birth.birthDate }));
    }
    if (clock?.clockChange) {
        const { kind, applied } = clock.clockChange;
        const key = kind === 'skipped' ? 'clock.skipped' : (`clock.repeated.${applied}` as const);
        details.push(t(key, { offset: formatUtcOffset(clock.utcOffsetMs) }));
    }
    return {
        label: t(clock ? 'clock.birthTime' : 'clock.birthDate'),
        value: clock ? formatDateTime(clock.clockDateTime) : formatDate(solarDate),
        detail: details.join(' ') || undefined,
    };
}

export function createTermStep(jeol: BirthJeol, detail: string, { t, language }: Wording): CalculationStep {
    const details = [detail];
    if (jeol.birthClockDateTime) {
        details.push(t('clock.onBirthClock', { dateTime: formatTermTime(jeol.birthClockDateTime) }));
    }
    return {
        label: getTermTitle(`solarTerm.${jeol.id}`, language),
        value: formatTermTime(jeol.localDateTime),
        detail: details.join(' '),
    };
}

/** Says which time of birth is compared with a solar term. */
export function createComparisonNote({ clock }: BirthEvidence, { t }: Wording): WorkingBlock {
    return { type: 'text', text: t(clock ? 'clock.sameClock' : 'clock.noon') };
}

function listCorrectionSteps(clock: ClockEvidence, wording: Wording): CalculationStep[] {
    const { t, language } = wording;
    const hasSaving = clock.daylightSavingMs !== 0;
    const correction = formatSignedDuration(clock.longitudeCorrectionMs, wording);
    return [
        {
            label: getTermTitle('time.daylightSaving', language),
            value: hasSaving ? formatSignedDuration(-clock.daylightSavingMs, wording) : t('clock.noSaving'),
            detail: t(hasSaving ? 'clock.savingDetail' : 'clock.noSavingDetail', {
                time: formatTime(clock.standardDateTime),
                offset: formatUtcOffset(clock.standardOffsetMs),
            }),
        },
        {
            label: t('clock.longitude'),
            value: clock.trueSolar ? correction : t('clock.notApplied'),
            detail: t(clock.trueSolar ? 'clock.longitudeDetail' : 'clock.notAppliedDetail', {
                longitude: formatDegrees(clock.longitude),
                meridian: formatDegrees(clock.meridian),
                correction,
            }),
        },
        { label: getTermTitle('time.correctedTime', language), value: formatDateTime(clock.correctedDateTime) },
    ];
}

/** Clock → daylight saving → longitude → corrected time, then the rat-hour rule where it applies. */
export function createClockSteps(birth: Birth, evidence: BirthEvidence, wording: Wording): WorkingBlock {
    const { t } = wording;
    const { clock, appliedRatHourRule } = evidence;
    const steps = [createBirthStep(birth, evidence, wording), ...(clock ? listCorrectionSteps(clock, wording) : [])];
    if (appliedRatHourRule) {
        steps.push({
            label: t('ratHour.label'),
            value: t(`ratHour.${appliedRatHourRule}.name`),
            detail: t(`ratHour.${appliedRatHourRule}.detail`),
        });
    }
    return { type: 'steps', steps };
}

export function buildCorrectedTimeWorking({ birth }: SubjectOf<'correctedTime'>, wording: Wording): WorkingBlock[] {
    const evidence = explainBirth(birth);
    return [
        createClockSteps(birth, evidence, wording),
        { type: 'text', text: wording.t(evidence.clock ? 'clock.usage' : 'clock.hourUnknown') },
    ];
}
