import { useDeferredValue, useState } from 'react';
import { addMonths, type CivilDate, type CivilMonth } from '@/engine';
import { useRequestedMonth } from './useRequestedMonth';

interface CalendarSelection {
    /** The calendar shows this date's month. It changes in a background render. */
    selectedDate: CivilDate;
    selectDate: (date: CivilDate) => void;
    /** Selects today in today's month, and the first day in any other. */
    selectMonth: (month: CivilMonth) => void;
    /** Counts from the latest selection, rendered or not. Does nothing at the ends of the supported range. */
    stepMonth: (monthCount: number) => void;
}

export function useCalendarSelection(today: CivilDate): CalendarSelection {
    // `null` follows `today` across midnight.
    const [chosenDate, setChosenDate] = useState<CivilDate | null>(null);
    const deferredDate = useDeferredValue(chosenDate);

    function selectMonth({ year, month }: CivilMonth) {
        setChosenDate(year === today.year && month === today.month ? null : { year, month, day: 1 });
    }

    function stepMonth(monthCount: number) {
        const nextMonth = addMonths(chosenDate ?? today, monthCount);
        if (nextMonth) {
            selectMonth(nextMonth);
        }
    }

    const requestedMonth = useRequestedMonth();
    const [handledRequest, setHandledRequest] = useState<CivilMonth | null>(null);
    if (requestedMonth !== handledRequest) {
        setHandledRequest(requestedMonth);
        if (requestedMonth) {
            selectMonth(requestedMonth);
        }
    }

    return { selectedDate: deferredDate ?? today, selectDate: setChosenDate, selectMonth, stepMonth };
}
