import type { TFunction } from 'i18next';
import type { Birth, CloseCall, RatHourRule } from '@/engine';
import type { Concept } from '@/types/concept';
import { formatTime, formatTimeWithSeconds } from './dateFormat';
import { getTermTitle } from './glossary';
import { formatDuration, formatSignedDuration, formatTermTime } from './working/timeFormat';
import type { Wording } from './working/wording';

type Translate = TFunction<['chart', 'settings']>;

interface CloseCallText {
    /** The term behind the cause. */
    concept: Concept;
    explanation: string;
    /** The conditions under which the chart's own pillars, and the alternative ones, result. */
    conditions: [own: string, alternative: string];
}

function describeDistance(distanceMs: number, wording: Wording, t: Translate): string {
    if (distanceMs === 0) {
        return t('closeCall.distance.exact');
    }
    return t(`closeCall.distance.${distanceMs < 0 ? 'before' : 'after'}`, {
        duration: formatDuration(distanceMs, wording),
    });
}

function describeSides(time: string, distanceMs: number, t: Translate): CloseCallText['conditions'] {
    const before = t('closeCall.before', { time });
    const after = t('closeCall.from', { time });
    return distanceMs < 0 ? [before, after] : [after, before];
}

export function describeCloseCall(call: CloseCall, birth: Birth, wording: Wording, t: Translate): CloseCallText {
    const subject = { type: 'correctedTime', birth } as const;
    const distance = describeDistance(call.distanceMs, wording, t);

    switch (call.cause) {
        case 'hourBoundary':
            return {
                concept: { key: 'time.correctedTime', subject },
                explanation: t('closeCall.hourBoundary', { distance, time: formatTime(call.boundary) }),
                conditions: describeSides(formatTime(call.boundary), call.distanceMs, t),
            };
        case 'jeol':
        case 'jeolOnDate': {
            const { id, localDateTime, birthClockDateTime } = call.jeol;
            const dateTime = call.cause === 'jeol' ? (birthClockDateTime ?? localDateTime) : localDateTime;
            const term = getTermTitle(`solarTerm.${id}`, wording.language);
            const time = formatTimeWithSeconds(dateTime);
            return {
                concept: { key: `solarTerm.${id}`, subject: { type: 'pillar', birth, position: 'month' } },
                explanation:
                    call.cause === 'jeol'
                        ? t('closeCall.jeol', { term, distance, dateTime: formatTermTime(dateTime) })
                        : t('closeCall.jeolOnDate', { term, time }),
                conditions: describeSides(time, call.distanceMs, t),
            };
        }
        case 'trueSolar': {
            const describeSetting = (isOn: boolean) => t(isOn ? 'closeCall.trueSolarOn' : 'closeCall.trueSolarOff');
            const correctionMs = call.trueSolar ? call.distanceMs : -call.distanceMs;
            return {
                concept: { key: 'time.trueSolarTime', subject },
                explanation: t('closeCall.trueSolar', { shift: formatSignedDuration(correctionMs, wording) }),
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
