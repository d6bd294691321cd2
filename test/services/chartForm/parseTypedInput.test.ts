import fc from 'fast-check';
import { parseTypedDate } from '@/services/chartForm/parseTypedDate';
import { parseTypedLongitude } from '@/services/chartForm/parseTypedLongitude';
import { parseTypedTime } from '@/services/chartForm/parseTypedTime';

describe('parseTypedDate', () => {
    test.each([
        '19900515',
        '1990-5-15',
        '1990.05.15',
        '1990. 5. 15.',
        '1990/5/15',
        '1990 5 15',
        '1990-0515',
        '1990년 5월 15일',
        '1990년5월15일생',
        '1990년 5월 15일'.normalize('NFD'),
        '１９９０．０５．１５',
        '1990–05–15',
        'May 15, 1990',
        '15 May 1990',
        '15th of May, 1990',
        '15-MAY-1990',
        '1990 May 15',
        ' \u200E1990-05-15\u00A0\n',
    ])('parses %j', (text) => {
        expect(parseTypedDate(text)).toEqual({ value: '1990-05-15' });
    });

    test.each([
        ['Sept. 3, 2001', '2001-09-03'],
        ['August 1st 2001', '2001-08-01'],
        ['12 Jan 2001', '2001-01-12'],
    ])('parses %j as %s', (text, value) => {
        expect(parseTypedDate(text)).toEqual({ value });
    });

    test('accepts a day that exists only in the lunar calendar', () => {
        expect(parseTypedDate('2023.2.30')).toEqual({ value: '2023-02-30' });
    });

    test.each([
        [' ', 'dateRequired'],
        ['900515', 'sixDigitDate'],
        ['1990111', 'sevenDigitDate'],
        ['1990-111', 'sevenDigitDate'],
        ['90.5.15', 'twoDigitYear'],
        ['90년 5월 15일', 'twoDigitYear'],
        ['05/06/1990', 'yearNotFirst'],
        ['05061990', 'yearNotFirst'],
        ['음력 1990.4.21', 'calendarInDate'],
        ['1990년 윤5월 1일', 'calendarInDate'],
        ['1990-05', 'malformedDate'],
        ['199005151', 'malformedDate'],
        ['1990-05-15 14:30', 'malformedDate'],
        ['15 May 90', 'twoDigitYear'],
        ['May 1990', 'malformedDate'],
        ['15 Ma 1990', 'malformedDate'],
    ])('rejects %j as %s', (text, error) => {
        expect(parseTypedDate(text)).toEqual({ error });
    });
});

describe('parseTypedTime', () => {
    test.each([
        ['2320', '23:20'],
        ['23:20', '23:20'],
        ['23.20', '23:20'],
        ['23 20', '23:20'],
        ['２３：２０', '23:20'],
        ['23:20:00', '23:20'],
        ['930', '09:30'],
        ['9:30', '09:30'],
        ['0000', '00:00'],
        ['14시 30분', '14:30'],
        ['9시5분', '09:05'],
        ['14시', '14:00'],
        ['오후 2:30', '14:30'],
        ['오후 2시 반', '14:30'],
        ['오후 14:30', '14:30'],
        ['오전 12:10', '00:10'],
        ['오후 12:10', '12:10'],
        ['새벽 3시', '03:00'],
        ['낮 1시', '13:00'],
        ['밤 11시 20분', '23:20'],
        ['2:30 pm', '14:30'],
        ['2:30\u202FP.M.', '14:30'],
        ['2pm', '14:00'],
        ['12:30 am', '00:30'],
    ])('parses %j as %s', (text, value) => {
        expect(parseTypedTime(text)).toEqual({ value });
    });

    test.each([
        ['', 'timeRequired'],
        ['24:00', 'pastMidnight'],
        ['2430', 'pastMidnight'],
        ['밤 12시', 'pastMidnight'],
        ['밤 1시', 'pastMidnight'],
        ['25:00', 'invalidTime'],
        ['12:60', 'invalidTime'],
        ['14', 'incompleteMinutes'],
        ['9:5', 'incompleteMinutes'],
        ['14:30 am', 'dayPeriodMismatch'],
        ['오전 2:30 pm', 'malformedTime'],
        ['자시', 'malformedTime'],
        ['12345', 'malformedTime'],
    ])('rejects %j as %s', (text, error) => {
        expect(parseTypedTime(text)).toEqual({ error });
    });

    test('the 12-hour and 24-hour forms of any time are equal', () => {
        fc.assert(
            fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
                const [hourText, minuteText] = [hour, minute].map((value) => String(value).padStart(2, '0'));
                const text = `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;

                expect(parseTypedTime(text)).toEqual({ value: `${hourText}:${minuteText}` });
            }),
            { seed: 1 },
        );
    });
});

describe('parseTypedLongitude', () => {
    test.each([
        ['127.5', 127.5],
        ['127,5', 127.5],
        ['+127.5°', 127.5],
        ['127.5 E', 127.5],
        ['동경 127.5도', 127.5],
        ['-118.24', -118.24],
        ['−118.24', -118.24],
        ['118.24° W', -118.24],
        ['서경 118.24', -118.24],
        ['1e-7', 1e-7],
    ])('parses %j as %d', (text, value) => {
        expect(parseTypedLongitude(text)).toEqual({ value });
    });

    test.each(['', '-118 W', '37.5 N', '37.56, 126.97', "127°30'"])('rejects %j', (text) => {
        expect(parseTypedLongitude(text)).toEqual({ error: 'malformedLongitude' });
    });
});
