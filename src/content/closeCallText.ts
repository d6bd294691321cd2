import type { TFunction } from 'i18next';
import type { Birth, CivilDateTime, CloseCall, RatHourRule } from '@/engine';
import type { Concept } from '@/types/concept';
import type { Language } from '@/types/settings';
import { formatDateTime, formatTime } from './dateFormat';
import { getTermTitle } from './glossary';
import { formatDuration, formatShift } from './timeText';

type Translate = TFunction<['chart', 'settings']>;

interface CloseCallText {
    /** The term behind the cause. */
    concept: Concept;
    explanation: string;
    /** The conditions under which the chart's own pillars, and the alternative ones, result. */
    conditions: [own: string, alternative: string];
}

function describeDistance(distanceMs: number, t: Translate): string {
    if (distanceMs === 0) {
        return t('closeCall.distance.exact');
    }
    return t(`closeCall.distance.${distanceMs < 0 ? 'before' : 'after'}`, { duration: formatDuration(distanceMs, t) });
}

function describeSides(boundary: CivilDateTime, distanceMs: number, t: Translate): CloseCallText['conditions'] {
    const time = formatTime(boundary);
    const before = t('closeCall.before', { time });
    const after = t('closeCall.from', { time });
    return distanceMs < 0 ? [before, after] : [after, before];
}

export function describeCloseCall(call: CloseCall, birth: Birth, language: Language, t: Translate): CloseCallText {
    const subject = { type: 'correctedTime', birth } as const;
    const distance = describeDistance(call.distanceMs, t);

    switch (call.cause) {
        case 'hourBoundary':
            return {
                concept: { key: 'time.correctedTime', subject },
                explanation: t('closeCall.hourBoundary', { distance, time: formatTime(call.boundary) }),
                conditions: describeSides(call.boundary, call.distanceMs, t),
            };
        case 'jeol':
        case 'jeolOnDate': {
            const { id, localDateTime } = call.jeol;
            const term = getTermTitle(`solarTerm.${id}`, language);
            return {
                concept: { key: `solarTerm.${id}`, subject: { type: 'pillar', birth, position: 'month' } },
                explanation:
                    call.cause === 'jeol'
                        ? t('closeCall.jeol', { term, distance, dateTime: formatDateTime(localDateTime) })
                        : t('closeCall.jeolOnDate', { term, time: formatTime(localDateTime) }),
                conditions: describeSides(localDateTime, call.distanceMs, t),
            };
        }
        case 'trueSolar': {
            const describeSetting = (isOn: boolean) => t(isOn ? 'closeCall.trueSolarOn' : 'closeCall.trueSolarOff');
            const correctionMs = call.trueSolar ? call.distanceMs : -call.distanceMs;
            return {
                concept: { key: 'time.trueSolarTime', subject },
                explanation: t('closeCall.trueSolar', { shift: formatShift(correctionMs, t) }),
                conditions: [describeSetting(birth.trueSolar), describeSetting(call.trueSolar)],
            };
        }
        case 'ratHour': {
            const describeRule = (rule: RatHourRule) => t(`settings:ratHourRule.${rule}.label`);
            return {
                concept: { key: 'time.ratHour', subject },
                explanation: t('closeCall.ratHour'),
                conditions: [describeRule(birth.ratHourRule), describeRule(call.ratHourRule)],
            };
        }
    }
}
