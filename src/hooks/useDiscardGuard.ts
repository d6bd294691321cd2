import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestConfirmation } from './useConfirmation';

/**
 * Asks before the screen is removed with unsaved changes: by a button, Android's back or iOS's swipe.
 * Returns `leaveWithoutAsking`, for leaving after a save or a delete.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, requestConfirmation: RequestConfirmation) {
    const { t } = useTranslation('chartInput');
    const navigation = useNavigation();
    const isDisabled = useRef(false);

    function confirmDiscard(): Promise<boolean> {
        return requestConfirmation({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            isDestructive: true,
        });
    }

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isDisabled.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return function leaveWithoutAsking(navigate: () => void) {
        isDisabled.current = true;
        // A write that waited behind an import can end after the user has left for another screen.
        if (navigation.isFocused()) {
            navigate();
        }
    };
}
