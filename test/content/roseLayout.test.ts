import { findRoseConcept } from '@/components/compass/findRoseConcept';
import { BADGE_SIZE, layOutRose, PERIOD_BADGE_CORNER_RADIUS, ROSE_RADII } from '@/components/compass/roseLayout';
import { getShortestTurn } from '@/components/drawing/geometry';
import { listNatalStars, listPeriodStars, STAR_SETS } from '@/content/compassStars';
import { formatBearing } from '@/content/mountains';
import { analysePillars, parsePillarHanja, PILLAR_POSITIONS, SEXAGENARY_CYCLE } from '@/engine';

// A badge stays upright while the rose turns, so it occupies its whole circumscribed circle.
const BADGE_RADII = {
    natal: BADGE_SIZE / 2,
    period: (BADGE_SIZE / 2 - PERIOD_BADGE_CORNER_RADIUS) * Math.SQRT2 + PERIOD_BADGE_CORNER_RADIUS,
};

// Natal markers depend on the day pillar and the month branch, and the twelve stars on one branch, so this is every case.
const CHARTS = SEXAGENARY_CYCLE.flatMap((day) =>
    SEXAGENARY_CYCLE.slice(0, 12).map((month) => analysePillars({ year: month, month, day, hour: null }, 'male')),
);
const PERIODS = PILLAR_POSITIONS.flatMap((unit) => SEXAGENARY_CYCLE.map((pillar) => ({ unit, pillar })));

function findOverlaps({ badges }) {
    const areApart = (first, second) =>
        Math.hypot(first.centre.x - second.centre.x, first.centre.y - second.centre.y) >=
        BADGE_RADII[first.star.origin] + BADGE_RADII[second.star.origin];
    return badges
        .filter((badge, index) => !badges.slice(index + 1).every((other) => areApart(badge, other)))
        .map(({ star }) => star.concept.key);
}

function listRadii(layouts) {
    return layouts.flatMap(({ badges }) => badges.map(({ centre }) => Math.hypot(centre.x, centre.y)));
}

function isOnOwnArc({ star, centre }) {
    const badgeBearing = (Math.atan2(centre.x, -centre.y) * 180) / Math.PI;
    return star.markers.some(
        ({ bearing, arcDegrees }) => Math.abs(getShortestTurn(bearing, badgeBearing)) < arcDegrees / 2,
    );
}

describe.each(STAR_SETS)('%s', (starSet) => {
    const natalLayouts = CHARTS.map((chart) => layOutRose(listNatalStars(chart, starSet), []));
    const periodLayouts = PERIODS.map((period) => layOutRose([], listPeriodStars(period, starSet)));

    test('no two natal badges overlap in any of 720 charts', () => {
        expect(natalLayouts.flatMap(findOverlaps)).toEqual([]);
    });

    test('no two period badges overlap for any of the sixty pillars of any unit', () => {
        expect(periodLayouts.flatMap(findOverlaps)).toEqual([]);
    });

    test('the ring of mountains separates every natal badge from every period badge', () => {
        expect(Math.max(...listRadii(natalLayouts)) + BADGE_RADII.natal).toBeLessThan(ROSE_RADII.ringInner);
        expect(Math.min(...listRadii(periodLayouts)) - BADGE_RADII.period).toBeGreaterThan(ROSE_RADII.ringOuter);
    });

    test('no natal badge reaches the hub', () => {
        expect(Math.min(...listRadii(natalLayouts)) - BADGE_RADII.natal).toBeGreaterThan(ROSE_RADII.hub);
    });

    test('every badge is centred within the arc of its star', () => {
        const badges = [...natalLayouts, ...periodLayouts].flatMap((layout) => layout.badges);

        expect(badges.filter((badge) => !isOnOwnArc(badge))).toEqual([]);
    });

    test('every marker of a period has a badge on the rim or in the hub', () => {
        const markerCounts = PERIODS.map(
            (period) => listPeriodStars(period, starSet).flatMap(({ markers }) => markers).length,
        );

        expect(periodLayouts.map(({ badges, hubStars }) => badges.length + hubStars.length)).toEqual(markerCounts);
    });
});

function layOutYear(hanja: string) {
    return layOutRose([], listPeriodStars({ unit: 'year', pillar: parsePillarHanja(hanja) }, 'spiritStars'));
}

test('a 丙午 year has the Great General in the east and the Three Killings across north', () => {
    expect(layOutYear('丙午').arcs.map(({ star }) => [star.concept.key, formatBearing(star.markers[0])])).toEqual([
        ['direction.greatGeneral', '67.5–112.5°'],
        ['direction.threeKillings', '322.5–37.5°'],
    ]);
});

test('the Year Virtue of a 戊 year is in the hub', () => {
    expect(layOutYear('戊申').hubStars.map(({ concept }) => concept.key)).toEqual(['direction.yearVirtue']);
});

describe('a tap on the rose of a 庚辰 day in a 戊申 year', () => {
    const [year, month, day] = ['庚午', '辛巳', '庚辰'].map((hanja) => parsePillarHanja(hanja));
    const layout = layOutRose(
        listNatalStars(analysePillars({ year, month, day, hour: null }, 'male'), 'spiritStars'),
        listPeriodStars({ unit: 'year', pillar: parsePillarHanja('戊申') }, 'spiritStars'),
    );

    test.each([
        ['a natal badge in the west', { x: -ROSE_RADII.natalBadges, y: 0 }, 0, 'star.yangin'],
        ['that badge after a quarter turn clockwise', { x: 0, y: -ROSE_RADII.natalBadges }, 90, 'star.yangin'],
        ['a period badge in the north', { x: 0, y: -ROSE_RADII.periodBadges }, 0, 'direction.officialTally'],
        ['the mountain in the east', { x: ROSE_RADII.mountains, y: 0 }, 0, 'branch.卯'],
        ['the badge in the hub', { x: 0, y: 8 }, 0, 'direction.yearVirtue'],
        ['nothing in an empty sector', { x: 50, y: 0 }, 0, undefined],
    ])('finds %s', (_name, point, rotation, expectedKey) => {
        expect(findRoseConcept(layout, point, rotation)?.key).toBe(expectedKey);
    });
});
