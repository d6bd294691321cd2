import type { QueueItem, QueueState } from '@contract/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RequestDialog from '@/components/community/RequestDialog/RequestDialog';
import Button from '@/components/ui/Button/Button';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useReviewItemMutation, useSetBannedMutation } from '@/store/community/moderationApi';
import { styles } from './QueueActions.styles';

interface QueueActionsProps {
    item: QueueItem;
    state: QueueState;
}

export default function QueueActions({ item, state }: QueueActionsProps) {
    const { t } = useTranslation('community');
    const showOutcome = useRequestToast();
    const [reviewItem, { isLoading }] = useReviewItemMutation();
    const [setBanned] = useSetBannedMutation();
    const [isBanDialogOpen, setIsBanDialogOpen] = useState(false);
    const buttonProps = { variant: 'secondary', disabled: isLoading, style: styles.button } as const;
    const sendBan = (isBanned: boolean) => setBanned({ memberId: item.authorId, isBanned }).unwrap();

    function handleReview(action: 'hide' | 'restore') {
        void showOutcome(reviewItem({ item, action }).unwrap(), t(`moderation.${action}.done`));
    }

    return (
        <>
            <ChipGroup>
                <Button
                    {...buttonProps}
                    label={item.status === 'hidden' ? t('moderation.restore.action') : t('moderation.keep')}
                    onPress={() => handleReview('restore')}
                />
                {state === 'open' && (
                    <Button {...buttonProps} label={t('moderation.hide.action')} onPress={() => handleReview('hide')} />
                )}
                {item.authorBanned ? (
                    <Button
                        {...buttonProps}
                        label={t('moderation.liftBan.action')}
                        onPress={() => showOutcome(sendBan(false), t('moderation.liftBan.done'))}
                    />
                ) : (
                    <Button
                        {...buttonProps}
                        label={t('moderation.ban.action')}
                        onPress={() => setIsBanDialogOpen(true)}
                    />
                )}
            </ChipGroup>
            <RequestDialog
                isOpen={isBanDialogOpen}
                title={t('moderation.ban.title', { nickname: item.authorNickname })}
                message={t('moderation.ban.message')}
                confirmLabel={t('moderation.ban.action')}
                successMessage={t('moderation.ban.done')}
                sendRequest={() => sendBan(true)}
                onClose={() => setIsBanDialogOpen(false)}
            />
        </>
    );
}
