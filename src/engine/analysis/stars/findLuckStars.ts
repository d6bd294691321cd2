import type { PillarPosition, Pillars } from '../../types';
import { listPillars, type LabelledPillar } from '../positions';
import { matchRows, mergeMatches, type StarMatch } from './findStars';
import type { StarRule } from './starNotation';
import { getStarRule } from './starRules';

/** Stars tied to the day or hour pillar, and counts of character shapes, describe the natal chart only. */
function appliesToLuck({ form, positions, minCount }: StarRule): boolean {
    const isTiedToPosition = positions.length < 3;
    const isCharacterCount = form === 'set' && minCount > 1;
    return !isTiedToPosition && !isCharacterCount;
}

export function findLuckStars<Label>(
    pillars: Pillars,
    luckPillars: readonly LabelledPillar<Label>[],
): StarMatch<PillarPosition | Label>[] {
    const luckLabels = new Set<PillarPosition | Label>(luckPillars.map(({ label }) => label));
    const spansNatalAndLuck = ({ hits }: StarMatch<PillarPosition | Label>) =>
        hits.some(({ label }) => luckLabels.has(label)) && hits.some(({ label }) => !luckLabels.has(label));

    const rowMatches = matchRows<PillarPosition | Label>(
        pillars,
        [...listPillars(pillars), ...luckPillars],
        (rule, label) => appliesToLuck(rule) && (rule.form === 'combo' || luckLabels.has(label)),
    );
    return mergeMatches(
        rowMatches.filter((match) => getStarRule(match.key).form !== 'combo' || spansNatalAndLuck(match)),
    );
}
