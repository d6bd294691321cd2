import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteChart } from '@/store/chartsSlice';
import type { ChartProfile } from '@/types/chartProfile';
import { useAppDispatch } from './useAppStore';
import type { RequestConfirmation } from './useConfirmation';
import { useServices } from './useServices';

/** Returns a function that asks, calls `onConfirmed`, and then deletes the chart. */
export function useChartDeletion(requestConfirmation: RequestConfirmation) {
    const { t } = useTranslation(['library', 'common']);
    const dispatch = useAppDispatch();
    const { showToast } = useServices();

    return useCallback(
        async ({ id, name }: ChartProfile, onConfirmed?: () => void) => {
            const isConfirmed = await requestConfirmation({
                title: t('delete.title'),
                message: t('delete.message', { name }),
                confirmLabel: t('common:delete'),
                isDestructive: true,
            });
            if (isConfirmed) {
                onConfirmed?.();
                await dispatch(deleteChart(id)).catch(() => showToast(t('delete.failed')));
            }
        },
        [dispatch, requestConfirmation, showToast, t],
    );
}
