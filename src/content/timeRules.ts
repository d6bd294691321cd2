import type { TFunction } from 'i18next';
import { type Birth, type ClockChange, type ClockEvidence, DEFAULT_TIME_ZONE, explainBirth } from '@/engine';
import type { Concept } from '@/types/concept';
import type { GlossaryKey } from '@/types/glossary';
import { formatDate, formatTime } from './dateFormat';
import { formatShift, formatUtcOffset } from './timeText';

type Translate = TFunction<['chart', 'settings']>;

interface TimeRule {
    concept: Concept;
    value: string;
}

function describeClockChange(change: ClockChange, clock: ClockEvidence, t: Translate): string {
    const values = { time: formatTime(clock.clockDateTime), offset: formatUtcOffset(clock.utcOffsetMs) };
    return change.kind === 'skipped' ? t('time.skipped', values) : t(`time.repeated.${change.applied}`, values);
}

/** Each calendar and clock rule, with its effect on `birth`. */
export function listTimeRules(birth: Birth, t: Translate): TimeRule[] {
    const { clock, lunarDate, appliedRatHourRule } = explainBirth(birth);
    const rules: TimeRule[] = [];
    const addRule = (key: GlossaryKey, value: string) =>
        rules.push({ concept: { key, subject: { type: 'correctedTime', birth } }, value });

    if (clock) {
        const rule = t(`settings:ratHourRule.${birth.ratHourRule}.label`);
        addRule('time.standardTime', formatUtcOffset(clock.standardOffsetMs));
        addRule(
            'time.daylightSaving',
            clock.daylightSavingMs === 0 ? t('time.notInForce') : formatShift(-clock.daylightSavingMs, t),
        );
        addRule('time.trueSolarTime', clock.trueSolar ? formatShift(clock.longitudeCorrectionMs, t) : t('time.off'));
        addRule('time.ratHour', appliedRatHourRule ? t('time.ratHourApplied', { rule }) : rule);
    } else {
        addRule('time.hourUnknown', t('time.hourUnknown'));
    }
    if (clock?.clockChange) {
        addRule('time.clockChange', describeClockChange(clock.clockChange, clock, t));
    }
    if ((birth.timeZone ?? DEFAULT_TIME_ZONE) !== DEFAULT_TIME_ZONE) {
        addRule('time.birthAbroad', t('time.abroad'));
    }
    rules.push({
        concept: { key: lunarDate.leap ? 'time.leapMonth' : 'time.lunarCalendar' },
        value: formatDate(lunarDate),
    });
    return rules;
}
