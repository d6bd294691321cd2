import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import type { CivilDate } from '@/engine';
import { useCurrentChart } from './useCurrentChart';

/** Opens the Luck Calendar tab of the open chart at the civil month of a date. */
export function useOpenLuckCalendar(): (date: CivilDate) => void {
    const router = useRouter();
    const { id } = useCurrentChart().profile;
    return useCallback(
        ({ year, month }) => router.navigate({ pathname: '/chart/[id]/calendar', params: { id, year, month } }),
        [router, id],
    );
}
