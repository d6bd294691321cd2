import type { DayPillarContent } from '@/types/dayPillarContent';

export function getDayPillarContent(sexagenaryIndex: number): DayPillarContent {
    // `require` inside the function defers the file's evaluation until a row is first read.
    const rows: DayPillarContent[] = require('@assets/data/dayPillars.json');
    const row = rows[sexagenaryIndex];
    if (!row) {
        throw new RangeError(`sexagenaryIndex must be an integer from 0 to 59, got ${sexagenaryIndex}`);
    }
    return row;
}
