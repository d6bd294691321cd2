import { type ReactNode, useCallback, useMemo } from 'react';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Card from '@/components/ui/Card/Card';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { formatDate } from '@/content/dateFormat';
import { type CivilDate, type ClockSettings, getCalendarMonth, type PillarAnalysis, toLocalDateTime } from '@/engine';
import { useCalendarSelection } from '@/hooks/useCalendarSelection';
import { useHolidayTitles } from '@/hooks/useHolidayTitles';
import { useScrollReveal } from '@/hooks/useScrollReveal';
import DayCard from '../DayCard/DayCard';
import MonthEvents from '../MonthEvents/MonthEvents';
import MonthGrid from '../MonthGrid/MonthGrid';
import MonthNavigation from '../MonthNavigation/MonthNavigation';
import MonthPillars from '../MonthPillars/MonthPillars';
import MonthSwipeArea from '../MonthSwipeArea/MonthSwipeArea';
import { styles } from './PillarCalendar.styles';

/** Enough of the day card to show its title and pillar. */
const DAY_CARD_VISIBLE_HEIGHT = 130;

interface PillarCalendarProps {
    clock: ClockSettings;
    /** Reads every pillar as luck, against this chart's day stem. */
    chart?: PillarAnalysis;
    /** Epoch milliseconds. */
    now: number;
    /** Drawn above the month. */
    header?: ReactNode;
}

/** The month card, the selected day's card and the month's terms and holidays. */
export default function PillarCalendar({ clock, chart, now, header }: PillarCalendarProps) {
    const { timeZone } = clock;
    const today = toLocalDateTime(now, timeZone);
    const { selectedDate, selectDate, selectMonth, stepMonth } = useCalendarSelection(today);
    const { year, month } = selectedDate;
    const calendarMonth = useMemo(() => getCalendarMonth(year, month, timeZone), [year, month, timeZone]);
    const holidayTitles = useHolidayTitles(year, now);
    const days = useMemo(() => calendarMonth.weeks.flat().filter((day) => day.inMonth), [calendarMonth]);
    const selectedDay = days[selectedDate.day - 1];

    const { scrollViewProps, handleAnchorLayout, revealBelowAnchor } = useScrollReveal(DAY_CARD_VISIBLE_HEIGHT);
    const handleSelectDate = useCallback(
        (date: CivilDate) => {
            selectDate(date);
            revealBelowAnchor();
        },
        [selectDate, revealBelowAnchor],
    );

    return (
        <ScrollBody {...scrollViewProps}>
            {header}
            <Card onLayout={handleAnchorLayout} style={styles.monthCard}>
                <MonthNavigation month={selectedDate} currentMonth={today} onStep={stepMonth} onSelect={selectMonth} />
                <MonthPillars calendarMonth={calendarMonth} chart={chart} />
                <MonthSwipeArea onStep={stepMonth}>
                    <MonthGrid
                        weeks={calendarMonth.weeks}
                        today={today}
                        selectedDate={selectedDate}
                        holidayTitles={holidayTitles}
                        onSelect={handleSelectDate}
                    />
                </MonthSwipeArea>
            </Card>
            <BelowFold>
                <DayCard
                    day={selectedDay}
                    holidayTitle={holidayTitles.get(formatDate(selectedDay.date))}
                    chart={chart}
                    clock={clock}
                    now={now}
                />
                <MonthEvents days={days} holidayTitles={holidayTitles} />
            </BelowFold>
        </ScrollBody>
    );
}
