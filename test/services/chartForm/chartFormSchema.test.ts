import { createTranslator } from '@/content/translator';
import { createChartFormSchema } from '@/services/chartForm/chartFormSchema';
import { createEmptyFormValues, toFormValues } from '@/services/chartForm/chartFormValues';
import { createProfile } from '../../support/sampleCharts';

const REPEATED_TIME = { birthDate: '1988-10-09', birthTime: '02:30', secondOccurrence: true };

function parseForm(values, language: 'en' | 'ko' = 'en') {
    const schema = createChartFormSchema(createTranslator(language).getFixedT(null, 'chartInput'));
    return schema.safeParse({ ...toFormValues(createProfile()), ...values });
}

function getErrors(values, language?) {
    return Object.fromEntries(parseForm(values, language).error.issues.map(({ path, message }) => [path[0], message]));
}

test('an empty form reports every missing field at once', () => {
    const errors = getErrors(createEmptyFormValues({ trueSolar: false, ratHourRule: 'late' }));

    expect(Object.keys(errors)).toEqual(['name', 'gender', 'birthDate', 'birthTime']);
});

test('a name is trimmed and composed to NFC', () => {
    expect(parseForm({ name: '  예시 A '.normalize('NFD') }).data.name).toBe('예시 A');
});

test.each(['𠮷', '한'.normalize('NFD')])('a name of 30 × %s is within the limit', (character) => {
    expect(parseForm({ name: character.repeat(30) }).success).toBe(true);
});

test.each([
    [{ name: 'a'.repeat(31) }, { name: 'A name can have up to 30 characters. This one has 31.' }],
    [{ calendarType: 'lunarLeap', birthDate: '20230110' }, { birthDate: '2023 has a leap 2nd month, not a leap 1st.' }],
    [
        { calendarType: 'lunarLeap', birthDate: '20240310' },
        { birthDate: '2024 has no leap month. Choose Lunar for its ordinary 3rd month.' },
    ],
    [{ birthDate: '20230230' }, { birthDate: 'The 2nd month of 2023 has 28 days, so there is no day 30.' }],
    [
        { calendarType: 'lunar', birthDate: '20230130' },
        { birthDate: 'That lunar month has 29 days, so there is no day 30.' },
    ],
    [{ birthDate: '19901505' }, { birthDate: 'There is no month 15. The order is year, month, day.' }],
    [{ birthDate: '18991231' }, { birthDate: 'Enter a date from 1900-01-01 to 2100-12-31.' }],
    [{ birthDate: '21010101' }, { birthDate: 'Enter a date from 1900-01-01 to 2100-12-31.' }],
    [{ longitude: '181' }, { longitude: 'A longitude runs from -180 to 180.' }],
    [{ timeZone: null }, { timeZone: 'Choose the time zone of the birthplace.' }],
])('%j gives %j', (values, expectedErrors) => {
    expect(getErrors(values)).toEqual(expectedErrors);
});

test('the leap month error is in Korean too', () => {
    expect(getErrors({ calendarType: 'lunarLeap', birthDate: '20230110' }, 'ko')).toEqual({
        birthDate: '2023년의 윤달은 윤1월이 아니라 윤2월입니다.',
    });
});

test('an unknown hour ignores the text in the time field', () => {
    expect(parseForm({ isHourUnknown: true, birthTime: '99' }).data.birthTime).toBeNull();
});

test('secondOccurrence is kept for a repeated time', () => {
    expect(parseForm(REPEATED_TIME).data.secondOccurrence).toBe(true);
});

test.each([{ birthTime: '04:30' }, { birthDate: '1988-10-10' }, { timeZone: 'Asia/Tokyo' }, { isHourUnknown: true }])(
    'secondOccurrence is dropped after the change %j',
    (change) => {
        expect(parseForm({ ...REPEATED_TIME, ...change }).data).toHaveProperty('secondOccurrence', undefined);
    },
);
