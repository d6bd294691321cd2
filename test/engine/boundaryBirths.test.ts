import { computePillars } from '@/engine';

import { createBirth, formatPillars } from './birthFixtures';

// Expected values come from JPL DE431, KASI's lunar months and IANA tzdata, not from this engine.
// prettier-ignore
const CASES = [
    ['a term is taken in Korean time', '2000-02-04 21:00', {}, '己卯 丁丑 壬辰 辛亥 backward 10'],
    ['the month turns at the term, not at midnight', '1997-07-07 10:20', {}, '丁丑 丙午 庚戌 辛巳 backward 10'],
    ['the month stem turns at 입춘, before lunar New Year', '1988-02-15 12:00', {}, '戊辰 甲寅 庚子 壬午 forward 6'],
    ['the minute before a jeol', '2026-01-05 17:22', {}, '乙巳 戊子 己卯 癸酉 backward 10'],
    ['the minute after a jeol', '2026-01-05 17:24', {}, '乙巳 己丑 己卯 癸酉 backward 1'],
    ['true solar time does not move a term', '2024-02-04 17:40', { trueSolar: true }, '甲辰 丙寅 戊戌 辛酉 forward 10'],
    ['the meridian is 127.5 under UTC+8:30', '1958-01-15 09:15', { trueSolar: true }, '丁酉 癸丑 壬辰 乙巳 backward 3'],
    ['the late rule', '2025-01-13 23:40', {}, '甲辰 丁丑 癸未 壬子 forward 7'],
    ['the split rule', '2025-01-13 23:40', { ratHourRule: 'split' }, '甲辰 丁丑 壬午 壬子 forward 7'],
    ['the early rule', '2025-01-13 23:40', { ratHourRule: 'early' }, '甲辰 丁丑 壬午 庚子 forward 7'],
    ['longitude takes 23:20 out of the rat hour', '2025-01-13 23:20', { trueSolar: true }, '甲辰 丁丑 壬午 辛亥 forward 7'],
    ['longitude moves the date back', '2024-03-11 00:10', { trueSolar: true, ratHourRule: 'early' }, '甲辰 丁卯 癸酉 壬子 forward 8'],
    ['15:00 without true solar time', '1995-08-15 15:00', {}, '乙亥 甲申 戊寅 庚申 backward 2'],
    ['15:00 with true solar time', '1995-08-15 15:00', { trueSolar: true }, '乙亥 甲申 戊寅 己未 backward 2'],
    ['January 1988 has no daylight saving', '1988-01-15 09:40', {}, '丁卯 癸丑 己巳 己巳 backward 3'],
    ['a lunar date in summer', '1986-06-11 12:00', { calendarType: 'lunar' }, '丙寅 乙未 壬戌 丙午 forward 7'],
    ['Korean New Year 1997, a day after the Chinese', '1997-01-01 12:00', { calendarType: 'lunar' }, '丁丑 壬寅 辛巳 甲午 backward 1'],
    ['the leap 3rd month of 2012', '2012-03-01 12:00', { calendarType: 'lunarLeap' }, '壬辰 甲辰 壬子 丙午 forward 5'],
    ['the 30th of the lunar 2nd month', '2023-02-30 12:00', { calendarType: 'lunar' }, '癸卯 乙卯 戊寅 戊午 backward 5'],
    ['the first supported minute', '1900-01-01 00:00', { longitude: 126.531, trueSolar: true }, '己亥 丙子 甲戌 甲子 backward 8'],
    ['the last supported minute', '2100-12-31 23:59', {}, '庚申 戊子 戊申 壬子 forward 2'],
    ['the first supported lunar date', '1899-12-01 12:00', { calendarType: 'lunar' }, '己亥 丙子 甲戌 庚午 backward 8'],
] as const;

test.each(CASES)('%s: %s', (_, dateTime, overrides, expected) => {
    const { pillars, daewoonDirection, daewoonStartAge } = computePillars(createBirth(dateTime, overrides));
    expect(`${formatPillars(pillars)} ${daewoonDirection} ${daewoonStartAge}`).toBe(expected);
});
