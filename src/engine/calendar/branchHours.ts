import type { Branch } from '../sexagenary';
import { RAT_HOUR_START } from './pillarCycles';

/** The two hours of corrected time, each 0–23, that belong to `branch`. */
export function getBranchHours(branch: Branch): [firstHour: number, lastHour: number] {
    const firstHour = (RAT_HOUR_START + 2 * branch) % 24;
    return [firstHour, (firstHour + 1) % 24];
}
