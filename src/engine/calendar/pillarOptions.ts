import { getPillarByIndex, getSexagenaryIndex, type Pillar } from '../sexagenary';
import { FIRST_MONTH_INDEX } from './pillarCycles';

/** An hour pillar that can go with a day pillar. */
export interface HourPillarOption {
    pillar: Pillar;
    /** The second 子 hour (23:00–23:59), which goes with this day only under the `split` rule. */
    splitOnly: boolean;
}

/** The twelve month pillars that can go with `yearPillar`, from 寅 to 丑. */
export function listMonthPillarOptions(yearPillar: Pillar): Pillar[] {
    const firstIndex = 12 * getSexagenaryIndex(yearPillar) + FIRST_MONTH_INDEX;
    return Array.from({ length: 12 }, (_, index) => getPillarByIndex(firstIndex + index));
}

/** The thirteen hour pillars that can go with `dayPillar`: 子 to 亥, then the `splitOnly` 子. */
export function listHourPillarOptions(dayPillar: Pillar): HourPillarOption[] {
    const firstIndex = 12 * getSexagenaryIndex(dayPillar);
    return Array.from({ length: 13 }, (_, index) => ({
        pillar: getPillarByIndex(firstIndex + index),
        splitOnly: index === 12,
    }));
}
