import type { TFunction } from 'i18next';
import { type Birth, toLunar, toSolarDate } from '@/engine';
import { formatDate } from './dateFormat';

/** The no-break space keeps the dot from starting a line. */
const SEPARATOR = '\u00A0· ';

/** Uses non-breaking spaces and hyphens, so that a narrow header never wraps inside a date. */
function preventLineBreaks(text: string): string {
    return text.replaceAll(' ', '\u00A0').replaceAll('-', '\u2011');
}

/** The gender, the birth as it was entered, and its date in the other calendar. */
export function formatChartSubtitle(birth: Birth, t: TFunction<['chart', 'common']>): string {
    const solarDate = toSolarDate(birth.birthDate, birth.calendarType);
    const lunarDate = toLunar(solarDate.year, solarDate.month, solarDate.day);
    const lunarText = t(lunarDate.leap ? 'subtitle.lunarLeap' : 'subtitle.lunar', { date: formatDate(lunarDate) });
    const [enteredDate, otherDate] =
        birth.calendarType === 'solar'
            ? [birth.birthDate, lunarText]
            : [lunarText, t('subtitle.solar', { date: formatDate(solarDate) })];
    const birthParts = birth.birthTime
        ? [`${enteredDate} ${birth.birthTime}`]
        : [enteredDate, t('subtitle.hourUnknown')];
    return [t(`common:gender.${birth.gender}`), ...birthParts, otherDate].map(preventLineBreaks).join(SEPARATOR);
}
