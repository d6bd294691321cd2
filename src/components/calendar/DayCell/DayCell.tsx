import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import PillarText from '@/components/terms/PillarText/PillarText';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatDayTitle, formatLunarDate, formatShortLunarDate } from '@/content/calendarFormat';
import { formatPillarReading } from '@/content/characters';
import { getTermTitle } from '@/content/glossary';
import type { CalendarDay, CivilDate } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';
import { styles } from './DayCell.styles';

const SUNDAY = 0;
const SATURDAY = 6;
/** The longest holiday title that fits a cell on a narrow phone. The cards below the grid give every title in full. */
const MAX_TITLE_LENGTH = { en: 7, ko: 4 };
const SINGLE_LINE = { variant: 'micro', isDense: true, numberOfLines: 1, adjustsFontSizeToFit: true } as const;

interface DayCellProps {
    day: CalendarDay;
    holidayTitle?: string;
    isToday: boolean;
    isSelected: boolean;
    onSelect: (date: CivilDate) => void;
}

export default memo(function DayCell({ day, holidayTitle, isToday, isSelected, onSelect }: DayCellProps) {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    const script = useSetting('script');
    const { date, weekday, pillar, lunarDate, solarTerm } = day;
    const isHoliday = holidayTitle !== undefined;
    // The terms' English names are wider than a cell.
    const isTermInHanja = language === 'en' && script === 'hanja';
    const labelParts = [
        formatDayTitle(t, date, weekday),
        isToday && t('today'),
        formatPillarReading(pillar, language),
        lunarDate && formatLunarDate(t, lunarDate),
        solarTerm && getTermTitle(`solarTerm.${solarTerm.id}`, language),
        holidayTitle,
    ];

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(date)}
            style={[styles.cell, isSelected && styles.selected]}
        >
            <AppText
                isBold
                isDense
                style={[
                    weekday === SATURDAY && styles.saturday,
                    (weekday === SUNDAY || isHoliday) && styles.holiday,
                    isToday && styles.today,
                ]}
            >
                {date.day}
            </AppText>
            <PillarText pillar={pillar} />
            {lunarDate && (
                <AppText variant="micro" tone="secondary" isDense>
                    {formatShortLunarDate(t, lunarDate)}
                </AppText>
            )}
            {solarTerm && (
                <AppText {...SINGLE_LINE} style={styles.solarTerm}>
                    {isTermInHanja ? solarTerm.id : getTermTitle(`solarTerm.${solarTerm.id}`, 'ko')}
                </AppText>
            )}
            {isHoliday && (
                <AppText {...SINGLE_LINE} style={styles.holiday}>
                    {holidayTitle.length <= MAX_TITLE_LENGTH[language] ? holidayTitle : t('holiday')}
                </AppText>
            )}
        </Touchable>
    );
});
