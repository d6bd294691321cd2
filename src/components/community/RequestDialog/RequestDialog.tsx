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
    const [isBusy, setIsBusy] = useState(false);

    async function handleConfirm() {
        setIsBusy(true);
        const hasSucceeded = await showOutcome(sendRequest(), successMessage);
        setIsBusy(false);
        onClose();
        if (hasSucceeded && navigation.isFocused()) {
            onSuccess?.();
        }
    }

    return (
        <ConfirmDialog {...dialogProps} isDestructive isBusy={isBusy} onConfirm={handleConfirm} onCancel={onClose} />
    );
}
