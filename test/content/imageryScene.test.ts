import { BRANCH_MOTIFS } from '@/components/imagery/artwork/branchMotifs';
import { createPalette } from '@/components/imagery/artwork/palette';
import * as stemMotifs from '@/components/imagery/artwork/stemMotifs';
import { composeScene } from '@/components/imagery/composeScene';
import { SEXAGENARY_CYCLE } from '@/engine';

const STEM_MOTIFS = 'TALL_TREE VINE SUN LANTERN MOUNTAIN FIELD ROCK JEWELS BOAT RAIN_CLOUD'
    .split(' ')
    .map((name) => stemMotifs[name]);
const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };

function composeRepeated(pillar, hour = pillar) {
    return composeScene({ year: pillar, month: pillar, day: pillar, hour });
}

function countPositions(layers, motif) {
    return new Set(layers.filter((layer) => layer.motif === motif).map(({ x, y }) => `${x} ${y}`)).size;
}

function isValidCommand(command: string) {
    const name = command[0].toLowerCase();
    const numberCount = command.match(/-?\d+(\.\d+)?(e-?\d+)?/g)?.length ?? 0;
    return name === 'z' ? numberCount === 0 : numberCount > 0 && numberCount % ARGUMENT_COUNTS[name] === 0;
}

test('a stem that occurs four times is drawn in four positions', () => {
    const counts = SEXAGENARY_CYCLE.map((pillar) => countPositions(composeRepeated(pillar), STEM_MOTIFS[pillar.stem]));

    expect(new Set(counts)).toEqual(new Set([4]));
});

test('a branch that occurs four times is drawn in four positions', () => {
    const counts = SEXAGENARY_CYCLE.map((pillar) =>
        countPositions(composeRepeated(pillar), BRANCH_MOTIFS[pillar.branch]),
    );

    expect(new Set(counts)).toEqual(new Set([4]));
});

test('three branches are drawn when the hour is unknown', () => {
    expect(countPositions(composeRepeated(SEXAGENARY_CYCLE[0], null), BRANCH_MOTIFS[0])).toBe(3);
});

// A browser draws malformed path data up to the error, whereas the native parsers throw.
test('every path command has a whole number of argument groups', () => {
    const motifs = new Set(SEXAGENARY_CYCLE.flatMap((pillar) => composeRepeated(pillar)).map(({ motif }) => motif));
    const commands = [...motifs].flat().flatMap(({ path }) => path.split(/(?=[a-df-z])/i));

    expect(commands.filter((command) => !isValidCommand(command))).toEqual([]);
});

test.each(['sky', 'ground'])('each season and light has its own %s colour', (name) => {
    const colors = ['spring', 'summer', 'autumn', 'winter'].flatMap((season) =>
        ['dawn', 'day', 'dusk', 'night', null].map((light) => createPalette({ season, light }, 0)(name)),
    );

    expect(new Set(colors).size).toBe(20);
});
