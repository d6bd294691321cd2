import { execFileSync } from 'node:child_process';

function runEngineInZone(timeZone) {
    const output = execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./printEngineDigest.ts')], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
    });
    return JSON.parse(output);
}

let utcDigest;

beforeAll(() => {
    utcDigest = runEngineInZone('UTC').digest;
});

test.each([
    ['Asia/Seoul', 9],
    ['America/Los_Angeles', -8],
    ['Pacific/Apia', 13],
])('results under TZ=%s equal those under UTC', (timeZone, deviceOffsetHours) => {
    expect(runEngineInZone(timeZone)).toEqual({ deviceOffsetHours, digest: utcDigest });
});
