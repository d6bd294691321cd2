// The engine's public API. Instants are epoch milliseconds, months count from 1, and an omitted `timeZone` is
// Asia/Seoul. Each export is documented where it is declared.

export * from './sexagenary';
export * from './types';

// Everything that needs no date.
export * from './analysis';

// From a birth to a chart, its working and its close calls.
export { type BirthPillars, computePillars } from './birth/computePillars';
export { computeChart, type ComputedChart } from './birth/computeChart';
export { type BirthEvidence, type DayEvidence, explainBirth, type LuckEvidence } from './birth/explainBirth';
export type { BirthJeol } from './birth/birthJeol';
export type { ClockChange, ClockEvidence } from './birth/clockEvidence';
export { type CloseCall, findCloseCalls } from './birth/closeCalls';

// Input validation.
export { validateBirth } from './birth/validateBirth';
export { InputError, type InputErrorCode } from './inputError';

// Dates, solar terms and clocks.
export { toSolarDate } from './birth/parseBirth';
export { getBranchHours } from './calendar/branchHours';
export { type CivilDate, MAX_YEAR, MIN_YEAR } from './calendar/gregorian';
export { addMonths, type CivilMonth, isSupportedMonth } from './calendar/civilMonth';
export { type LunarDate, toLunar } from './calendar/lunar';
export { SOLAR_TERMS, type SolarTermId, solarTermInstant } from './calendar/solarTerms';
export { type ClockSettings, DEFAULT_LONGITUDE } from './time/correction';
export { listTimeZones } from './time/listTimeZones';
export type { SolarTermEvent } from './time/termEvent';
export { type CivilDateTime, toLocalDateTime } from './time/wallClock';
export { type ClockOffset, DEFAULT_TIME_ZONE, TZDATA_VERSION } from './time/zoneHistory';

// Major, yearly and monthly luck. Each luck period is itself a `Pillar`.
export { type AlignedLuckSpan, alignMajorLuck } from './luck/alignMajorLuck';
export { type CurrentLuck, findLuckAt, type LuckPhase } from './luck/currentLuck';
export {
    findMajorLuck,
    getLuckDirection,
    listMajorLuckPillars,
    type LuckDirection,
    type LuckTimeline,
    type MajorLuck,
    YEARS_PER_PERIOD,
} from './luck/majorLuck';
export { listMonthlyLuck, type MonthlyLuck } from './luck/monthlyLuck';
export { getYearlyLuck, listYearlyLuck, listYearsBeforeMajorLuck, type YearlyLuck } from './luck/yearlyLuck';

// The calendar: a month's grid, a day's hours and the pillars of an instant.
export { type CompletePillars, getYearPillar } from './calendar/pillarCycles';
export {
    type CalendarDay,
    type CalendarMonth,
    getCalendarMonth,
    getDayPillar,
    type YearAndMonthPillars,
} from './luck/calendarMonth';
export { type HourlyLuck, listHourlyLuck } from './luck/hourlyLuck';
export { computePillarsAt, type MomentPillars } from './time/moment';
export {
    findAdjacentInstant,
    findPeriodSpan,
    getMiddayInstant,
    getMiddleDate,
    type PeriodSpan,
} from './luck/periodSpan';

// A chart from eight characters.
export { type HourPillarOption, listHourPillarOptions, listMonthPillarOptions } from './calendar/pillarOptions';
export {
    getSplitOnlyHour,
    hasSplitOnlyHour,
    listPillarsOfStem,
    parsePillars,
    type PillarsError,
    replaceDayPillar,
    repositionStem,
    replaceYearPillar,
} from './calendar/eightCharacters';
