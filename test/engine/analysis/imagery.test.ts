import { getImagerySetting } from '@/engine/analysis';
import { SEXAGENARY_CYCLE } from '@/engine/sexagenary';

const PILLARS_BY_BRANCH = SEXAGENARY_CYCLE.slice(0, 12);

test('each month branch from 子 to 亥 has a season', () => {
    const seasons = PILLARS_BY_BRANCH.map((month) => getImagerySetting({ month, hour: null }).season);
    expect(seasons.join(' ')).toBe(
        'winter winter spring spring spring summer summer summer autumn autumn autumn winter',
    );
});

test('each hour branch from 子 to 亥 has a light', () => {
    const lights = PILLARS_BY_BRANCH.map((hour) => getImagerySetting({ month: SEXAGENARY_CYCLE[0], hour }).light);
    expect(lights.join(' ')).toBe('night night dawn dawn day day day day day dusk dusk night');
});

test('an unknown hour has no light', () => {
    expect(getImagerySetting({ month: SEXAGENARY_CYCLE[0], hour: null }).light).toBeNull();
});
