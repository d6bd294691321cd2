import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartFormResult } from '@/services/chartForm/chartFormSchema';
import { LibraryFullError } from '@/services/library/limits';
import { findDuplicateChart, saveChart } from '@/store/chartsSlice';
import type { ChartProfile } from '@/types/chartProfile';
import { useAppDispatch } from './useAppStore';
import { useChartDeletion } from './useChartDeletion';
import { useConfirmation } from './useConfirmation';
import { useDiscardGuard } from './useDiscardGuard';
import { useGoBack } from './useGoBack';

function buildProfile(result: ChartFormResult, savedProfile: ChartProfile | undefined): ChartProfile {
    const now = new Date().toISOString();
    return { ...(savedProfile ?? { id: randomUUID(), createdAt: now }), ...result, updatedAt: now };
}

/** The three ways out of the chart form: save, delete and discard. `savedProfile` is `undefined` for a new chart. */
export function useChartFormActions(savedProfile: ChartProfile | undefined, hasUnsavedChanges: boolean) {
    const { t } = useTranslation('chartInput');
    const dispatch = useAppDispatch();
    const router = useRouter();
    const goBack = useGoBack(savedProfile ? `/chart/${savedProfile.id}` : '/');
    const { requestConfirmation, dialogProps } = useConfirmation();
    const [saveError, setSaveError] = useState<string>();
    // A ref, because the second tap of a double tap can arrive before the next render.
    const isSaveLocked = useRef(false);
    const leaveWithoutAsking = useDiscardGuard(hasUnsavedChanges, requestConfirmation);
    const confirmAndDelete = useChartDeletion(requestConfirmation);

    async function confirmIfNewDuplicate(profile: ChartProfile): Promise<boolean> {
        const duplicate = await dispatch(findDuplicateChart(profile));
        const acceptedDuplicate = savedProfile && (await dispatch(findDuplicateChart(savedProfile)));
        if (!duplicate || duplicate.id === acceptedDuplicate?.id) {
            return true;
        }
        return requestConfirmation({
            title: t('duplicate.title'),
            message: t('duplicate.message', { name: profile.name }),
            confirmLabel: t('duplicate.confirm'),
        });
    }

    async function writeProfile(profile: ChartProfile): Promise<boolean> {
        try {
            await dispatch(saveChart(profile));
            return true;
        } catch (error) {
            setSaveError(t(error instanceof LibraryFullError ? 'libraryFull' : 'saveFailed'));
            return false;
        }
    }

    async function saveAndLeave(result: ChartFormResult): Promise<void> {
        if (isSaveLocked.current) {
            return;
        }
        isSaveLocked.current = true;
        setSaveError(undefined);
        const profile = buildProfile(result, savedProfile);
        const isSaved = (await confirmIfNewDuplicate(profile)) && (await writeProfile(profile));
        if (!isSaved) {
            isSaveLocked.current = false;
            return;
        }
        leaveWithoutAsking(savedProfile ? goBack : () => router.replace(`/chart/${profile.id}`));
    }

    function deleteAndLeave(profile: ChartProfile): Promise<void> {
        // Leaving first keeps the chart's screens from showing "Chart not found" on their way out.
        return confirmAndDelete(profile, () => leaveWithoutAsking(() => router.dismissTo('/')));
    }

    return { saveAndLeave, deleteAndLeave, goBack, saveError, dialogProps };
}
