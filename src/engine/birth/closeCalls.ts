import { toEpochDay } from '../calendar/gregorian';
import { getFourPillars, getThreePillars, RAT_HOUR_START } from '../calendar/pillarCycles';
import { getJeolOrdinal } from '../calendar/solarTerms';
import { floorMod } from '../sexagenary';
import { getLongitudeCorrection } from '../time/correction';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { type CivilDateTime, toCivilDateTime } from '../time/wallClock';
import {
    type Birth,
    PILLAR_POSITIONS,
    type PillarPosition,
    type Pillars,
    RAT_HOUR_RULES,
    type RatHourRule,
} from '../types';
import { type BirthJeol, getBirthJeol } from './birthJeol';
import { resolveBirth, type ResolvedBirth } from './resolveBirth';

const HOUR_BOUNDARY_MARGIN_MS = 10 * MS_PER_MINUTE;
const JEOL_MARGIN_MS = MS_PER_HOUR;

type Cause =
    /** Within 10 minutes of `boundary`, a corrected time: an odd hour, or midnight where the day changes then. */
    | { cause: 'hourBoundary'; boundary: CivilDateTime }
    /** Within an hour of `jeol`. */
    | { cause: 'jeol'; jeol: BirthJeol }
    /** The hour is unknown and `jeol` falls on the date; the distance is measured from noon. */
    | { cause: 'jeolOnDate'; jeol: BirthJeol }
    /** The alternative uses this `trueSolar`; the distance is how far it would move the corrected time. */
    | { cause: 'trueSolar'; trueSolar: boolean }
    /** The alternative uses this `ratHourRule`; the boundary is 23:00 corrected. */
    | { cause: 'ratHour'; ratHourRule: RatHourRule };

type Candidate = Cause & {
    /** Birth minus boundary: negative when the birth comes first. */
    distanceMs: number;
    alternativePillars: Pillars;
};

/** A small change of time or of school that would give other pillars. */
export type CloseCall = Candidate & { changedPositions: PillarPosition[] };

function listJeolCandidates(birth: Birth, resolved: ResolvedBirth): Candidate[] {
    const { monthOrdinal, correctedTime, epochDay } = resolved;
    return [monthOrdinal - 1, monthOrdinal + 1].flatMap((otherOrdinal): Candidate[] => {
        const jeol = getBirthJeol(getJeolOrdinal(Math.max(monthOrdinal, otherOrdinal)), birth, resolved);
        const distanceMs = resolved.instant - jeol.instant;
        if (correctedTime === null) {
            const { year, month, day } = jeol.localDateTime;
            const isOnDate = toEpochDay(year, month, day) === epochDay;
            const alternativePillars = getThreePillars(otherOrdinal, epochDay);
            return isOnDate ? [{ cause: 'jeolOnDate', jeol, distanceMs, alternativePillars }] : [];
        }
        const alternativePillars = getFourPillars(otherOrdinal, correctedTime, birth.ratHourRule);
        return Math.abs(distanceMs) <= JEOL_MARGIN_MS ? [{ cause: 'jeol', jeol, distanceMs, alternativePillars }] : [];
    });
}

/** Tries the nearest whole hour; one that is no boundary changes no pillar and is dropped by the caller. */
function listHourCandidates(birth: Birth, { monthOrdinal, correctedTime }: ResolvedBirth): Candidate[] {
    if (correctedTime === null) {
        return [];
    }
    const boundaryTime = Math.round(correctedTime / MS_PER_HOUR) * MS_PER_HOUR;
    const distanceMs = correctedTime - boundaryTime;
    if (Math.abs(distanceMs) > HOUR_BOUNDARY_MARGIN_MS) {
        return [];
    }
    const otherSideTime = distanceMs < 0 ? boundaryTime : boundaryTime - 1;
    const alternativePillars = getFourPillars(monthOrdinal, otherSideTime, birth.ratHourRule);
    return [{ cause: 'hourBoundary', boundary: toCivilDateTime(boundaryTime), distanceMs, alternativePillars }];
}

function listSchoolCandidates(birth: Birth, { period, correctedTime }: ResolvedBirth): Candidate[] {
    if (correctedTime === null) {
        return [];
    }
    const trueSolar = !birth.trueSolar;
    const correctionMs = getLongitudeCorrection(birth.longitude, period.standardOffsetMs);
    const trueSolarCandidate: Candidate = {
        cause: 'trueSolar',
        trueSolar,
        distanceMs: trueSolar ? correctionMs : -correctionMs,
        alternativePillars: resolveBirth({ ...birth, trueSolar }).pillars,
    };
    const ratHourCandidates = RAT_HOUR_RULES.map((ratHourRule): Candidate => ({
        cause: 'ratHour',
        ratHourRule,
        distanceMs: floorMod(correctedTime, MS_PER_DAY) - RAT_HOUR_START * MS_PER_HOUR,
        alternativePillars: resolveBirth({ ...birth, ratHourRule }).pillars,
    }));
    return [trueSolarCandidate, ...ratHourCandidates];
}

/** The close calls of a birth, in the order jeol, hour boundary, true solar time, each other rat-hour rule. */
export function findCloseCalls(birth: Birth): CloseCall[] {
    const resolved = resolveBirth(birth);
    const candidates = [
        ...listJeolCandidates(birth, resolved),
        ...listHourCandidates(birth, resolved),
        ...listSchoolCandidates(birth, resolved),
    ];
    return candidates.flatMap((candidate) => {
        // Computed pillars are the shared objects of `SEXAGENARY_CYCLE`, so identity is equality.
        const changedPositions = PILLAR_POSITIONS.filter(
            (position) => candidate.alternativePillars[position] !== resolved.pillars[position],
        );
        return changedPositions.length > 0 ? [{ ...candidate, changedPositions }] : [];
    });
}
