import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';

/**
 * Calls `confirmDiscard` before the screen is removed with unsaved changes: by a button, Android's back or iOS's
 * swipe. Returns a function that disables the guard, for leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, confirmDiscard: () => Promise<boolean>): () => void {
    const navigation = useNavigation();
    const isDisabled = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isDisabled.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isDisabled.current = true;
    };
}
