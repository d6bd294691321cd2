import table from '../../../assets/data/generated/time-zones.json';

// Leaves out names such as "EST", which has no daylight saving, and "Etc/GMT+9", whose sign is inverted.
const GEOGRAPHIC_ZONE_PATTERN = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** The `Area/Location` zone names that the engine has a history for, in alphabetical order. */
export function listTimeZones(): string[] {
    return Object.keys(table.historyIndexes)
        .filter((timeZone) => GEOGRAPHIC_ZONE_PATTERN.test(timeZone))
        .sort();
}
