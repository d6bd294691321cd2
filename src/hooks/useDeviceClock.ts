import { useCalendars } from 'expo-localization';
import { findPlaceInZone } from '@/content/zonePlace';
import { type ClockSettings, DEFAULT_LONGITUDE } from '@/engine';
import { useSetting } from './useSettings';

/** The defaults for new charts, at the main city of the device's time zone, or at Seoul when none is listed. */
export function useDeviceClock(): ClockSettings {
    const [{ timeZone }] = useCalendars();
    const trueSolar = useSetting('trueSolar');
    const ratHourRule = useSetting('ratHourRule');
    const place = findPlaceInZone(timeZone);
    return { timeZone: place?.timeZone, longitude: place?.longitude ?? DEFAULT_LONGITUDE, trueSolar, ratHourRule };
}
