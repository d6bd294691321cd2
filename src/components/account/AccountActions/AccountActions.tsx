import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Card from '@/components/ui/Card/Card';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDeleteAccountMutation } from '@/store/community/accountApi';
import { clearMemberData, signOut } from '@/store/community/sessionThunks';
import { Colors } from '@/Theme';

interface AccountActionsProps {
    onSessionEnded: () => void;
}

/** Ending the session unmounts this component, so each request waits until its dialog has closed. */
export default function AccountActions({ onSessionEnded }: AccountActionsProps) {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const showOutcome = useRequestToast();
    const { requestConfirmation, dialogProps } = useConfirmation();
    const [sendDeletion, { isLoading: isDeleting }] = useDeleteAccountMutation();

    async function deleteAccount() {
        await sendDeletion().unwrap();
        await dispatch(clearMemberData());
    }

    async function handleEndSession(action: 'signOut' | 'deleteAccount', sendRequest: () => Promise<void>) {
        const isConfirmed = await requestConfirmation({
            title: t(`${action}.title`),
            message: t(`${action}.message`),
            confirmLabel: t(`${action}.action`),
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        const hasSucceeded = await showOutcome(sendRequest(), t(`${action}.done`));
        if (hasSucceeded && navigation.isFocused()) {
            onSessionEnded();
        }
    }

    return (
        <Card>
            <ListRow
                icon="log-out-outline"
                title={t('signOut.action')}
                accessory={null}
                disabled={isDeleting}
                onPress={() => handleEndSession('signOut', () => dispatch(signOut()))}
            />
            <ListRow
                icon="trash-outline"
                title={t('deleteAccount.action')}
                isDestructive
                accessory={isDeleting && <ActivityIndicator aria-hidden color={Colors.error} />}
                aria-busy={isDeleting}
                disabled={isDeleting}
                onPress={() => handleEndSession('deleteAccount', deleteAccount)}
            />
            {dialogProps && <ConfirmDialog {...dialogProps} />}
        </Card>
    );
}
