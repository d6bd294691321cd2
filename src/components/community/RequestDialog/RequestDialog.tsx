import { useNavigation } from 'expo-router';
import { useState } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import { useRequestToast } from '@/hooks/community/useRequestToast';

interface RequestDialogProps {
    isOpen: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    successMessage: string;
    sendRequest: () => Promise<unknown>;
    onClose: () => void;
    /** Not called if the user has left the screen meanwhile. */
    onSuccess?: () => void;
}

/** Confirms a destructive request, sends it and shows its outcome in a toast. */
export default function RequestDialog({
    successMessage,
    sendRequest,
    onClose,
    onSuccess,
    ...dialogProps
}: RequestDialogProps) {
    const navigation = useNavigation();
    const showOutcome = useRequestToast();
    const [status, setStatus] = useState<'idle' | 'sending' | 'succeeded'>('idle');

    async function handleConfirm() {
        setStatus('sending');
        const hasSucceeded = await showOutcome(sendRequest(), successMessage);
        setStatus(hasSucceeded ? 'succeeded' : 'idle');
        onClose();
    }

    function handleCancel() {
        // A request that was sent cannot be cancelled.
        if (status !== 'sending') {
            onClose();
        }
    }

    // `onSuccess` may navigate, and iOS must not remove a screen that is still presenting a modal.
    function handleHidden() {
        setStatus('idle');
        if (status === 'succeeded' && navigation.isFocused()) {
            onSuccess?.();
        }
    }

    return (
        <ConfirmDialog
            {...dialogProps}
            isDestructive
            isBusy={status === 'sending'}
            onConfirm={handleConfirm}
            onCancel={handleCancel}
            onHidden={handleHidden}
        />
    );
}
