import type { TFunction } from 'i18next';
import { UNKNOWN_VALUE } from '@/Constants';
import {
    listMonthlyLuck,
    listYearlyLuck,
    listYearsBeforeMajorLuck,
    type LuckTimeline,
    type MajorLuck,
    type MonthlyLuck,
    type Pillar,
    type YearlyLuck,
} from '@/engine';
import { MONTH_KEYS } from './calendarFormat';
import { formatDate } from './dateFormat';

/** One cell of a luck strip. */
export interface LuckItem {
    /** `null` for the years before the first major luck period. */
    pillar: Pillar | null;
    /** The saju years that the period lies in. */
    years: number[];
    month?: MonthlyLuck;
    label: string;
    secondaryLabel?: string;
    /** Both labels in words, for screen readers. */
    description: string;
}

export function formatShortMonth(t: TFunction<'chart'>, month: number): string {
    return t(`shortMonths.${MONTH_KEYS[month - 1]}`, { ns: 'calendar' });
}

function listPeriodYears(timeline: LuckTimeline, period: MajorLuck | null): YearlyLuck[] {
    return period ? listYearlyLuck(timeline, period) : listYearsBeforeMajorLuck(timeline);
}

/** The ten periods, preceded by an item for any years before the first. */
export function listMajorItems(timeline: LuckTimeline, t: TFunction<'chart'>): LuckItem[] {
    return [null, ...timeline.daewoon].flatMap((period) => {
        const periodYears = listPeriodYears(timeline, period);
        if (periodYears.length === 0) {
            return [];
        }
        const { age, year } = periodYears[0];
        return {
            pillar: period,
            years: periodYears.map((yearly) => yearly.year),
            label: String(age),
            secondaryLabel: String(year),
            description: t('luck.majorCell', { age, year }),
        };
    });
}

export function listYearlyItems(timeline: LuckTimeline, period: MajorLuck | null, t: TFunction<'chart'>): LuckItem[] {
    return listPeriodYears(timeline, period).map((yearly) => ({
        pillar: yearly,
        years: [yearly.year],
        label: String(yearly.year),
        secondaryLabel: String(yearly.age),
        description: t('luck.yearlyCell', { age: yearly.age, year: yearly.year }),
    }));
}

export function listMonthlyItems(timeline: LuckTimeline, year: number, t: TFunction<'chart'>): LuckItem[] {
    return listMonthlyLuck(year, timeline.timeZone).map((month) => {
        const start = month.jeol?.localDateTime;
        return {
            pillar: month,
            years: [year],
            month,
            label: start
                ? t('luck.monthDay', { ...start, monthName: formatShortMonth(t, start.month) })
                : UNKNOWN_VALUE,
            description: start
                ? t('luck.monthlyCell', { date: formatDate(start) })
                : t('luck.monthlyCellWithoutDate', { number: month.index + 1 }),
        };
    });
}
