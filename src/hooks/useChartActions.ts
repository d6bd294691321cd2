import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { setChartLabels } from '@/store/chartsSlice';
import type { ChartProfile } from '@/types/chartProfile';
import { useAppDispatch } from './useAppStore';
import { useChartDeletion } from './useChartDeletion';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

const ROUTE_BY_ACTION = {
    open: '/chart/[id]',
    edit: '/edit/[id]',
    notes: '/notes/[id]',
    compare: '/compare/[id]',
} as const;

export type ChartAction = keyof typeof ROUTE_BY_ACTION | 'toggleFavourite' | 'delete';

/** What a row of Chart List can do. `dialogProps` goes to the `ConfirmDialog` that guards a delete. */
export function useChartActions() {
    const { t } = useTranslation('library');
    const router = useRouter();
    const dispatch = useAppDispatch();
    const { showToast } = useServices();
    const { requestConfirmation, dialogProps } = useConfirmation();
    const confirmAndDelete = useChartDeletion(requestConfirmation);

    const runAction = useCallback(
        (action: ChartAction, profile: ChartProfile) => {
            if (action === 'delete') {
                void confirmAndDelete(profile);
            } else if (action === 'toggleFavourite') {
                dispatch(setChartLabels(profile.id, { favourite: !profile.favourite })).catch(() =>
                    showToast(t('changeFailed')),
                );
            } else {
                Keyboard.dismiss();
                // Unlike `push`, `navigate` opens one screen for a double tap.
                router.navigate({ pathname: ROUTE_BY_ACTION[action], params: { id: profile.id } });
            }
        },
        [confirmAndDelete, dispatch, router, showToast, t],
    );

    return { runAction, dialogProps };
}
