import { BRANCHES, computePillarsAt, DEFAULT_LONGITUDE, getBranchHours } from '@/engine';

const CLOCK_SETTINGS = { longitude: DEFAULT_LONGITUDE, trueSolar: false, ratHourRule: 'late' };
const KOREAN_UTC_OFFSET_HOURS = 9;

test.each([...BRANCHES].map((hanja, branch) => [hanja, branch]))(
    'both hours of %s give that hour branch',
    (_, branch) => {
        const hourBranches = getBranchHours(branch).map(
            (hour) =>
                computePillarsAt(Date.UTC(2025, 0, 13, hour - KOREAN_UTC_OFFSET_HOURS), CLOCK_SETTINGS).pillars.hour
                    .branch,
        );

        expect(hourBranches).toEqual([branch, branch]);
    },
);

test('the 子 hour spans midnight', () => {
    expect(getBranchHours(0)).toEqual([23, 0]);
});
