import { readFileSync } from 'node:fs';
import path from 'node:path';

// zdump reads the same variable, so the source and the compiled zones come from one release.
const TZDATA_DIRECTORY = process.env.TZDIR ?? '/usr/share/zoneinfo';

export function readTzdataLines(fileName: string): string[] {
    return readFileSync(path.join(TZDATA_DIRECTORY, fileName), 'utf8').trim().split('\n');
}

/** Parses `[-]h[:m[:s]]` into seconds, ignoring a trailing suffix such as the `u` of `1:30u`. */
export function parseDuration(text: string): number {
    const [hours, minutes = 0, seconds = 0] = text.split(':').map((part) => Math.abs(parseInt(part, 10)));
    const magnitude = hours * 3600 + minutes * 60 + seconds;
    return text.startsWith('-') ? -magnitude : magnitude;
}
