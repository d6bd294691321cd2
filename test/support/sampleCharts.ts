import { serializeBackup } from '@/services/backup/serializeBackup';
import { CHART_BUCKETS, NOTE_BUCKETS } from '@/services/library/bucketFormats';
import { planAppend } from '@/services/storage/bucketList';
import { type BucketFormat, getBucketKey, type StoredRecord, serializeBucket } from '@/services/storage/buckets';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';

const FIRST_TIMESTAMP = Date.UTC(2026, 0, 1);
const SURNAME_SYLLABLES = [...'김이박최정강조윤장임한오서신권황'];
const NAME_SYLLABLES = [...'가나다라마바사아자차카타파하민수영준현우진서'];
const GROUPS = [undefined, undefined, 'Family', 'Class', 'Clients'];
const NOTE_PHRASES = ['첫 상담.', '대운이 바뀌는 시기를 확인함.', '출생 시각을 다시 물어볼 것.', 'Discussed in class.'];

/** A valid UUID that ends in `sequenceNumber`. */
export function createId(sequenceNumber: number): string {
    return `00000000-0000-4000-a000-${String(sequenceNumber).padStart(12, '0')}`;
}

function createTimestamps(index: number) {
    const timestamp = new Date(FIRST_TIMESTAMP + index * 60_000).toISOString();
    return { createdAt: timestamp, updatedAt: timestamp };
}

/** By default "Example A", male, 1990-05-15 14:30 in Seoul: 庚午 辛巳 庚辰 癸未. Give each further chart its own `id`. */
export function createProfile(overrides: Partial<ChartProfile> = {}): ChartProfile {
    return {
        id: createId(1),
        name: 'Example A',
        gender: 'male',
        calendarType: 'solar',
        birthDate: '1990-05-15',
        birthTime: '14:30',
        longitude: 126.978,
        trueSolar: false,
        ratHourRule: 'late',
        ...createTimestamps(0),
        ...overrides,
    };
}

/** By default a note on the default profile. */
export function createNote(overrides: Partial<ChartNote> = {}): ChartNote {
    return {
        id: createId(1),
        chartId: createId(1),
        date: '2026-01-01',
        text: 'First visit',
        ...createTimestamps(0),
        ...overrides,
    };
}

/** The Park–Miller generator; `seed` must be positive. */
export function createRandom(seed: number) {
    let state = seed;
    function getInteger(count: number): number {
        state = (state * 48271) % 2147483647;
        return state % count;
    }
    return {
        getInteger,
        getTwoDigits: (min: number, max: number) => String(min + getInteger(max - min + 1)).padStart(2, '0'),
        pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
    };
}

/** `count` varied, valid profiles with names of random syllables, oldest first. */
export function generateProfiles(count: number, seed = 1): ChartProfile[] {
    const { getInteger, getTwoDigits, pickItem } = createRandom(seed);
    return Array.from({ length: count }, (_, index) =>
        createProfile({
            id: createId(seed * 1_000_000 + index),
            name: pickItem(SURNAME_SYLLABLES) + pickItem(NAME_SYLLABLES) + pickItem(NAME_SYLLABLES),
            gender: pickItem(['male', 'female'] as const),
            calendarType: pickItem(['solar', 'solar', 'lunar'] as const),
            birthDate: `${1930 + getInteger(95)}-${getTwoDigits(1, 12)}-${getTwoDigits(1, 28)}`,
            birthTime: getInteger(10) === 0 ? null : `${getTwoDigits(0, 23)}:${getTwoDigits(0, 59)}`,
            trueSolar: getInteger(2) === 0,
            group: pickItem(GROUPS),
            favourite: getInteger(20) === 0,
            ...createTimestamps(index),
        }),
    );
}

/** One note for each of `profiles`. */
export function generateNotes(profiles: ChartProfile[], seed = 1): ChartNote[] {
    const { getInteger, pickItem } = createRandom(seed);
    return profiles.map((profile, index) =>
        createNote({
            id: createId(seed * 1_000_000 + index),
            chartId: profile.id,
            text: Array.from({ length: 1 + getInteger(8) }, () => pickItem(NOTE_PHRASES)).join(' '),
            ...createTimestamps(index),
        }),
    );
}

function toBucketEntries(format: BucketFormat<StoredRecord>, records: StoredRecord[]): [string, string][] {
    return planAppend([], records, format.capacity).map((bucket) => [
        getBucketKey(format, bucket.index),
        serializeBucket(bucket),
    ]);
}

/** The storage keys and values of a device that has saved `profiles` and `notes`, in that order. */
export function toStorageItems(profiles: ChartProfile[], notes: ChartNote[] = []): Record<string, string> {
    return Object.fromEntries([...toBucketEntries(CHART_BUCKETS, profiles), ...toBucketEntries(NOTE_BUCKETS, notes)]);
}

/** The text of an export of `profiles` and `notes`. */
export function createFileText(profiles: ChartProfile[], notes: ChartNote[] = []): string {
    return [...serializeBackup(profiles, notes, new Date(0))].join('');
}
