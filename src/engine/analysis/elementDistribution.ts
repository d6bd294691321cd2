import type { Branch, Stem } from '../sexagenary';
import type { PillarPosition, Pillars } from '../types';
import { ELEMENTS, getStemElement, type Element } from './elements';
import { getHiddenStems, type HiddenStemRole } from './hiddenStems';
import { listPillars } from './positions';

/** A stem that adds weight to its element: a pillar's own stem, or one hidden in `branch`. */
export interface ElementSource {
    position: PillarPosition;
    role: 'stem' | HiddenStemRole;
    stem: Stem;
    /** `null` when `role` is `stem`. */
    branch: Branch | null;
    weight: number;
}

/** One element's share of a chart. */
export interface ElementShare {
    element: Element;
    /** The number of visible stems and branches of this element: eight in all, or six without the hour. */
    count: number;
    /** The sum of the weights of `sources`, exact to one decimal. */
    weight: number;
    /** A whole number; the five total exactly 100. */
    percentage: number;
    sources: ElementSource[];
}

// Integer tenths, because sums of 0.3 are inexact in floating point.
const WEIGHT_TENTHS: Record<ElementSource['role'], number> = { stem: 10, main: 10, middle: 3, residual: 3 };

function sumValues(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** The largest remainder method over integer `weights`. A tie goes to the larger weight, then the lower index. */
function apportionPercentages(weights: number[]): number[] {
    const total = sumValues(weights);
    const percentages = weights.map((weight) => Math.floor((weight * 100) / total));
    const roundedUp = weights
        .map((weight, index) => ({ weight, index, remainder: (weight * 100) % total }))
        .sort(
            (first, second) =>
                second.remainder - first.remainder || second.weight - first.weight || first.index - second.index,
        )
        .slice(0, 100 - sumValues(percentages));
    for (const { index } of roundedUp) {
        percentages[index] += 1;
    }
    return percentages;
}

function listSources(pillars: Pillars): ElementSource[] {
    return listPillars(pillars)
        .flatMap(({ label: position, pillar }): Omit<ElementSource, 'weight'>[] => [
            { position, role: 'stem', stem: pillar.stem, branch: null },
            ...getHiddenStems(pillar.branch).map(({ role, stem }) => ({ position, role, stem, branch: pillar.branch })),
        ])
        .map((source) => ({ ...source, weight: WEIGHT_TENTHS[source.role] / 10 }));
}

/** The five-element distribution, in the order of `ELEMENTS`. */
export function computeElementDistribution(pillars: Pillars): ElementShare[] {
    const allSources = listSources(pillars);
    const sourcesByElement = ELEMENTS.map((element) =>
        allSources.filter(({ stem }) => getStemElement(stem) === element),
    );
    const tenthsByElement = sourcesByElement.map((sources) =>
        sumValues(sources.map(({ role }) => WEIGHT_TENTHS[role])),
    );
    const percentages = apportionPercentages(tenthsByElement);
    return ELEMENTS.map((element, index) => ({
        element,
        count: sourcesByElement[index].filter(({ role }) => role === 'stem' || role === 'main').length,
        weight: tenthsByElement[index] / 10,
        percentage: percentages[index],
        sources: sourcesByElement[index],
    }));
}

/** The figures of an `ElementShare` that can be added up. */
export type ElementTotals = Pick<ElementShare, 'count' | 'weight' | 'percentage'>;

/** The column totals of a distribution. */
export function sumElementShares(shares: readonly ElementShare[]): ElementTotals {
    return {
        count: sumValues(shares.map(({ count }) => count)),
        weight: sumValues(shares.map(({ weight }) => Math.round(weight * 10))) / 10,
        percentage: sumValues(shares.map(({ percentage }) => percentage)),
    };
}
