import type { TFunction } from 'i18next';
import { type ClockChange, type ClockEvidence, DEFAULT_TIME_ZONE, explainBirth } from '@/engine';
import type { ChartProfile } from '@/types/chartProfile';
import type { Concept } from '@/types/concept';
import type { GlossaryKey } from '@/types/glossary';
import { formatDate, formatTime } from './dateFormat';
import { findPlace, isAbroad } from './places';
import { formatSignedDuration, formatUtcOffset } from './working/timeFormat';
import type { Wording } from './working/wording';

type Translate = TFunction<['chart', 'chartInput', 'settings']>;

interface TimeRule {
    concept: Concept;
    label?: string;
    value: string;
}

function describeClockChange(change: ClockChange, clock: ClockEvidence, t: Translate): string {
    const values = { time: formatTime(clock.clockDateTime), offset: formatUtcOffset(clock.utcOffsetMs) };
    return change.kind === 'skipped' ? t('time.skipped', values) : t(`time.repeated.${change.applied}`, values);
}

function describeBirthplace(birth: ChartProfile, { language }: Wording, t: Translate): string {
    const place = findPlace(birth);
    const degrees = Math.abs(birth.longitude).toFixed(2);
    const longitude = t(birth.longitude < 0 ? 'chartInput:longitude.west' : 'chartInput:longitude.east', { degrees });
    return `${place?.name[language] ?? birth.timeZone ?? DEFAULT_TIME_ZONE} · ${longitude}`;
}

/** Each calendar and clock rule, with its effect on `birth`. */
export function listTimeRules(birth: ChartProfile, wording: Wording, t: Translate): TimeRule[] {
    const { clock, lunarDate, appliedRatHourRule } = explainBirth(birth);
    const subject = { type: 'correctedTime', birth } as const;
    const rules: TimeRule[] = [
        {
            concept: { key: 'time.trueSolarTime', subject },
            label: t('time.birthplace'),
            value: describeBirthplace(birth, wording, t),
        },
    ];
    const addRule = (key: GlossaryKey, value: string) => rules.push({ concept: { key, subject }, value });

    if (isAbroad(birth.timeZone ?? DEFAULT_TIME_ZONE)) {
        addRule('time.birthAbroad', t('time.abroad'));
    }
    if (clock) {
        const rule = t(`settings:ratHourRule.${birth.ratHourRule}.label`);
        addRule('time.standardTime', formatUtcOffset(clock.standardOffsetMs));
        addRule(
            'time.daylightSaving',
            clock.daylightSavingMs === 0
                ? t('time.notInForce')
                : formatSignedDuration(-clock.daylightSavingMs, wording),
        );
        addRule(
            'time.trueSolarTime',
            clock.trueSolar ? formatSignedDuration(clock.longitudeCorrectionMs, wording) : t('time.off'),
        );
        addRule('time.ratHour', appliedRatHourRule ? t('time.ratHourApplied', { rule }) : rule);
    } else {
        addRule('time.hourUnknown', t('time.hourUnknown'));
    }
    if (clock?.clockChange) {
        addRule('time.clockChange', describeClockChange(clock.clockChange, clock, t));
    }
    rules.push({
        concept: { key: lunarDate.leap ? 'time.leapMonth' : 'time.lunarCalendar' },
        value: formatDate(lunarDate),
    });
    return rules;
}
