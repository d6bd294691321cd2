import { elp, nutation, planetposition, solar } from 'astronomia';
import moonSeries from 'astronomia/data/elpMppDe';
import earthSeries from 'astronomia/data/vsop87Dearth';

import { floorMod } from '../../src/engine/sexagenary';
import { J2000, toInstant } from './timeScale';

const TROPICAL_YEAR_DAYS = 365.2422;
const SYNODIC_MONTH_DAYS = 29.530588861;
const LUNATION_ZERO_JDE = 2_451_550.09766;
const MINOR_COLD_2000_JDE = 2_451_549.5;
const MOON_LIGHT_TIME_DAYS = 1.28 / 86_400;
/** The IAU 2000 correction to the precession rate that VSOP87D was built with, in degrees per Julian century. */
const PRECESSION_CORRECTION = -0.29965 / 3600;
const TOLERANCE_DAYS = 1e-7;

const earth = new planetposition.Planet(earthSeries);
const moon = new elp.Moon(moonSeries);

function toDegrees(radians: number): number {
    return (radians * 180) / Math.PI;
}

function computeSunLongitude(jde: number): number {
    const centuries = (jde - J2000) / 36_525;
    return toDegrees(solar.apparentVSOP87(earth, jde).lon) + PRECESSION_CORRECTION * centuries;
}

function computeMoonElongation(jde: number): number {
    const moonLongitude = moon.position(jde - MOON_LIGHT_TIME_DAYS).lon + nutation.nutation(jde)[0];
    return toDegrees(moonLongitude) - computeSunLongitude(jde);
}

/** Finds the root nearest `estimateJde` of an angle that gains 360° every `periodDays`. */
function findZeroCrossing(computeAngle: (jde: number) => number, estimateJde: number, periodDays: number): number {
    let jde = estimateJde;
    let stepDays;
    do {
        const error = floorMod(computeAngle(jde) + 180, 360) - 180;
        stepDays = (error / 360) * periodDays;
        jde -= stepDays;
    } while (Math.abs(stepDays) > TOLERANCE_DAYS);
    return jde;
}

/** `index` 0 is 소한, at an apparent solar longitude of 285°. */
export function computeSolarTermInstant(year: number, index: number): number {
    const longitude = 285 + 15 * index;
    const estimateJde = MINOR_COLD_2000_JDE + (year - 2000 + index / 24) * TROPICAL_YEAR_DAYS;
    return toInstant(findZeroCrossing((jde) => computeSunLongitude(jde) - longitude, estimateJde, TROPICAL_YEAR_DAYS));
}

/** Lists the new moons from before `firstYear` begins until after `lastYear` ends. */
export function listNewMoonInstants(firstYear: number, lastYear: number): number[] {
    const lunationsPerYear = TROPICAL_YEAR_DAYS / SYNODIC_MONTH_DAYS;
    const firstLunation = Math.floor((firstYear - 2000) * lunationsPerYear) - 1;
    const lastLunation = Math.ceil((lastYear + 1 - 2000) * lunationsPerYear);
    return Array.from({ length: lastLunation - firstLunation + 1 }, (_, index) => {
        const estimateJde = LUNATION_ZERO_JDE + (firstLunation + index) * SYNODIC_MONTH_DAYS;
        return toInstant(findZeroCrossing(computeMoonElongation, estimateJde, SYNODIC_MONTH_DAYS));
    });
}
