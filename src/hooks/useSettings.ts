import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conventions } from '@/engine';
import { saveSettings } from '@/store/settingsSlice';
import type { Settings } from '@/types/settings';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useAppSelector((state) => state.settings.values[name]);
}

export function useConventions(): Conventions {
    const twelveStarBasis = useSetting('twelveStarBasis');
    const ageCounting = useSetting('ageCounting');
    return useMemo(() => ({ twelveStarBasis, ageCounting }), [twelveStarBasis, ageCounting]);
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
    const dispatch = useAppDispatch();
    const { showToast } = useServices();
    const { t } = useTranslation('settings');
    return (changes) => {
        dispatch(saveSettings(changes)).catch(() => showToast(t('saveFailed')));
    };
}
