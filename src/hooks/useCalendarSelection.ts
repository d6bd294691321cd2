import { useState } from 'react';
import type { CivilDate, CivilMonth } from '@/engine';
import { useRequestedMonth } from './useRequestedMonth';

interface CalendarSelection {
    /** The calendar shows this date's month. */
    selectedDate: CivilDate;
    selectDate: (date: CivilDate) => void;
    /** Selects today in today's month, and the first day in any other. */
    selectMonth: (month: CivilMonth) => void;
}

export function useCalendarSelection(today: CivilDate): CalendarSelection {
    // `null` follows `today` across midnight.
    const [chosenDate, setChosenDate] = useState<CivilDate | null>(null);

    function selectMonth({ year, month }: CivilMonth) {
        setChosenDate(year === today.year && month === today.month ? null : { year, month, day: 1 });
    }

    const requestedMonth = useRequestedMonth();
    const [handledRequest, setHandledRequest] = useState<CivilMonth | null>(null);
    if (requestedMonth !== handledRequest) {
        setHandledRequest(requestedMonth);
        if (requestedMonth) {
            selectMonth(requestedMonth);
        }
    }

    return { selectedDate: chosenDate ?? today, selectDate: setChosenDate, selectMonth };
}
