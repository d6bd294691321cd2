import { useTranslation } from 'react-i18next';
import { findPlaceInZone } from '@/content/zonePlace';
import { DEFAULT_TIME_ZONE } from '@/engine';
import { useLanguage } from './useLanguage';

/** "Seoul time" or "서울 시각". A zone without a listed city keeps its IANA name. */
export function useClockName(timeZone: string = DEFAULT_TIME_ZONE): string {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    return t('clock.name', { place: findPlaceInZone(timeZone)?.name[language] ?? timeZone });
}
