import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { type CivilMonth, isSupportedMonth } from '@/engine';

/** The month in the route's `year` and `month` params; `null` when they are absent or invalid. */
export function useRequestedMonth(): CivilMonth | null {
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    const params = useLocalSearchParams<{ year?: string; month?: string }>();
    const year = Number(params.year);
    const month = Number(params.month);
    const requestedMonth = useMemo(() => (isSupportedMonth({ year, month }) ? { year, month } : null), [year, month]);

    // Clearing the params makes a second request for the same month a change again.
    useEffect(() => {
        if (requestedMonth) {
            navigation.setParams({ year: undefined, month: undefined });
        }
    }, [navigation, requestedMonth]);

    return requestedMonth;
}
