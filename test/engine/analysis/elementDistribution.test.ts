import { computeElementDistribution, sumElementShares } from '@/engine/analysis';

import { assertForRandomCharts, parseBranch, parseChart, parseStem } from './support';

const sumField = (shares, field) => shares.reduce((total, share) => total + share[field], 0);

test('four pillars have counts, weights and percentages', () => {
    // Lesser hidden stems: 丙己, 戊庚, 乙癸, 丁乙. Of the total 10.4: 5.77, 25, 25, 31.73 and 12.5 percent.
    expect(computeElementDistribution(parseChart('庚午 辛巳 庚辰 癸未'))).toMatchObject([
        { element: 'wood', count: 0, weight: 0.6, percentage: 6 },
        { element: 'fire', count: 2, weight: 2.6, percentage: 25 },
        { element: 'earth', count: 2, weight: 2.6, percentage: 25 },
        { element: 'metal', count: 3, weight: 3.3, percentage: 32 },
        { element: 'water', count: 1, weight: 1.3, percentage: 12 },
    ]);
});

test('an unknown hour leaves three pillars', () => {
    // Lesser hidden stems: 甲, 壬, 丙己. Of the total 7.2: 18.06, 31.94, 31.94, 0 and 18.06 percent.
    expect(computeElementDistribution(parseChart('己卯 丙子 戊午'))).toMatchObject([
        { element: 'wood', count: 1, weight: 1.3, percentage: 18 },
        { element: 'fire', count: 2, weight: 2.3, percentage: 32 },
        { element: 'earth', count: 2, weight: 2.3, percentage: 32 },
        { element: 'metal', count: 0, weight: 0, percentage: 0 },
        { element: 'water', count: 1, weight: 1.3, percentage: 18 },
    ]);
});

test('an element lists the characters behind its weight', () => {
    const [, fire] = computeElementDistribution(parseChart('己卯 丙子 戊午'));
    expect(fire.sources).toEqual([
        { position: 'month', role: 'stem', stem: parseStem('丙'), branch: null, weight: 1 },
        { position: 'day', role: 'residual', stem: parseStem('丙'), branch: parseBranch('午'), weight: 0.3 },
        { position: 'day', role: 'main', stem: parseStem('丁'), branch: parseBranch('午'), weight: 1 },
    ]);
});

test('percentages total exactly 100', () => {
    assertForRandomCharts((pillars) => {
        expect(sumField(computeElementDistribution(pillars), 'percentage')).toBe(100);
    });
});

test('each percentage is less than 1 from its exact value', () => {
    assertForRandomCharts((pillars) => {
        const shares = computeElementDistribution(pillars);
        const totalWeight = sumField(shares, 'weight');
        const errors = shares.map(({ percentage, weight }) => Math.abs(percentage - (100 * weight) / totalWeight));
        expect(Math.max(...errors)).toBeLessThan(1);
    });
});

test('counts total the number of visible characters', () => {
    assertForRandomCharts((pillars) => {
        expect(sumField(computeElementDistribution(pillars), 'count')).toBe(pillars.hour ? 8 : 6);
    });
});

test('three pillars total six characters', () => {
    // The lesser hidden stems are 甲, 壬 and 丙己: 6 + 4 × 0.3.
    const shares = computeElementDistribution(parseChart('己卯 丙子 戊午'));

    expect(sumElementShares(shares)).toEqual({ count: 6, weight: 7.2, percentage: 100 });
});
