import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RequestDialog from '@/components/community/RequestDialog/RequestDialog';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeleteAccountMutation } from '@/store/community/accountApi';
import { forgetMember, signOut } from '@/store/community/sessionThunks';

const ACTIONS = ['signOut', 'deleteAccount'] as const;
type AccountAction = (typeof ACTIONS)[number];

interface AccountActionsProps {
    onSessionEnded: () => void;
}

export default function AccountActions({ onSessionEnded }: AccountActionsProps) {
    const { t } = useTranslation('account');
    const dispatch = useAppDispatch();
    const [deleteAccount] = useDeleteAccountMutation();
    const [openDialog, setOpenDialog] = useState<AccountAction | null>(null);
    const requests = {
        signOut: () => dispatch(signOut()),
        deleteAccount: () =>
            deleteAccount()
                .unwrap()
                .then(() => dispatch(forgetMember())),
    };

    return (
        <Card>
            <ListRow
                icon="log-out-outline"
                title={t('signOut.action')}
                accessory={null}
                onPress={() => setOpenDialog('signOut')}
            />
            <ListRow
                icon="trash-outline"
                title={t('deleteAccount.action')}
                isDestructive
                accessory={null}
                onPress={() => setOpenDialog('deleteAccount')}
            />
            {ACTIONS.map((action) => (
                <RequestDialog
                    key={action}
                    isOpen={openDialog === action}
                    title={t(`${action}.title`)}
                    message={t(`${action}.message`)}
                    confirmLabel={t(`${action}.action`)}
                    successMessage={t(`${action}.done`)}
                    sendRequest={requests[action]}
                    onClose={() => setOpenDialog(null)}
                    onSuccess={onSessionEnded}
                />
            ))}
        </Card>
    );
}
