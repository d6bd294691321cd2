import { BackendError } from '@/services/backend/BackendError';
import { buildChartSnapshot } from '@/services/community/chartSnapshot';
import { createEmptyDraft, postFormSchema } from '@/services/community/postDraft';
import { publishDraft } from '@/services/community/publishDraft';

test.each([
    ['', []],
    ['Ten Gods,  void, ', ['ten gods', 'void']],
    ['#십신 #공망', ['십신', '공망']],
    ['십신，공망、대운', ['십신', '공망', '대운']],
    ['void, VOID, #void', ['void']],
])('the tag text %j becomes %j', (tags, expected) => {
    const draft = { ...createEmptyDraft('id'), title: 'Title', body: 'Body', tags };

    expect(postFormSchema.parse(draft).tags).toEqual(expected);
});

test('a snapshot drops unknown fields at every level', () => {
    const pillar = { stem: 0, branch: 0 };
    const pillars = { year: pillar, month: pillar, day: pillar, hour: null };
    const chart = {
        pillars: { ...pillars, day: { ...pillar, startAge: 7 }, instant: 1 },
        gender: 'female',
        name: 'Example A',
        birthDate: '1990-05-15',
    };

    expect(buildChartSnapshot(chart, { includesName: false })).toEqual({ pillars, gender: 'female' });
});

test('a draft whose published copy was deleted is published under a new id', async () => {
    const create = jest.fn(async (id) => ({ id })).mockRejectedValueOnce(new BackendError('idConflict'));
    const update = jest.fn().mockRejectedValue(new BackendError('contentDeleted'));

    expect(await publishDraft('first', { create, update, renewId: () => 'second' })).toEqual({ id: 'second' });
});

test('a draft whose published copy was hidden is not published again', async () => {
    const create = jest.fn(async (id) => ({ id })).mockRejectedValueOnce(new BackendError('idConflict'));
    const update = jest.fn().mockRejectedValue(new BackendError('contentHidden'));

    await expect(publishDraft('first', { create, update, renewId: () => 'second' })).rejects.toMatchObject({
        code: 'contentHidden',
    });
});
