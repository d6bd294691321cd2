import { floorMod } from '../../src/engine/sexagenary';
import { parseDuration, readTzdataLines } from './tzdata';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** One line of a Zone entry, as zic(8) defines it. Times and offsets are in seconds. */
export interface ZoneEra {
    standardOffset: number;
    /** The end of the era on `untilClock`; `Infinity` for the last era. */
    until: number;
    untilClock: 'wall' | 'standard' | 'utc';
}

export interface ZoneSource {
    version: string;
    zones: Record<string, ZoneEra[]>;
    /** Alias → zone name. */
    links: Record<string, string>;
}

function findByPrefix(names: string[], prefix: string): number {
    const index = names.findIndex((name) => name.startsWith(prefix));
    if (index < 0) {
        throw new Error(`prefix "${prefix}" matches none of ${names.join(', ')}`);
    }
    return index;
}

/** Parses `16`, `Su>=16` or `lastSu` into a day of the month. */
function parseDay(text: string, year: number, monthIndex: number): number {
    if (/^\d+$/.test(text)) {
        return Number(text);
    }
    const dayCount = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
    const [weekdayName, lowerBound] = text.startsWith('last') ? [text.slice(4), dayCount - 6] : text.split('>=');
    const earliestDay = Number(lowerBound);
    const earliestWeekday = new Date(Date.UTC(year, monthIndex, earliestDay)).getUTCDay();
    return earliestDay + floorMod(findByPrefix(WEEKDAY_NAMES, weekdayName) - earliestWeekday, 7);
}

function parseEra([offset, , , year, month = 'Jan', day = '1', time = '0']: string[]): ZoneEra {
    const standardOffset = parseDuration(offset);
    if (year === undefined) {
        return { standardOffset, until: Infinity, untilClock: 'utc' };
    }
    const monthIndex = findByPrefix(MONTH_NAMES, month);
    const midnight = Date.UTC(Number(year), monthIndex, parseDay(day, Number(year), monthIndex)) / 1000;
    const untilClock = time.endsWith('u') ? 'utc' : time.endsWith('s') ? 'standard' : 'wall';
    return { standardOffset, until: midnight + parseDuration(time), untilClock };
}

/** Reads each zone's standard offsets from tzdata.zi; compiled TZif files store only the total offset. */
export function readZoneSource(): ZoneSource {
    const [versionLine, ...lines] = readTzdataLines('tzdata.zi');
    if (!lines.some((line) => line.startsWith('# ddeps') && line.includes('backzone'))) {
        throw new Error('tzdata.zi must be built with backzone, which holds the pre-1970 history of merged zones');
    }
    const source: ZoneSource = { version: versionLine.replace('# version ', ''), zones: {}, links: {} };
    let eras: ZoneEra[] = [];
    for (const fields of lines.map((line) => line.split(' '))) {
        if (fields[0] === 'Z') {
            eras = [parseEra(fields.slice(2))];
            source.zones[fields[1]] = eras;
        } else if (fields[0] === 'L') {
            source.links[fields[2]] = fields[1];
        } else if (fields[0] !== 'R' && fields[0] !== '#') {
            eras.push(parseEra(fields));
        }
    }
    return source;
}
