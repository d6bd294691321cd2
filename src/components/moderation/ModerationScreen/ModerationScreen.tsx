import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SignInPrompt from '@/components/account/SignInPrompt/SignInPrompt';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Screen from '@/components/ui/Screen/Screen';
import Segments from '@/components/ui/Segments/Segments';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useIsModerator, useMember } from '@/hooks/community/useSession';
import { useGoBack } from '@/hooks/useGoBack';
import BanList from '../BanList/BanList';
import QueueList from '../QueueList/QueueList';
import { styles } from './ModerationScreen.styles';

const LISTS = ['open', 'hidden', 'bans'] as const;

export default function ModerationScreen() {
    const { t } = useTranslation(['community', 'errors']);
    const goBack = useGoBack('/community');
    const member = useMember();
    const isModerator = useIsModerator();
    const [list, setList] = useState<(typeof LISTS)[number]>('open');

    return (
        <Screen>
            <TopBar title={t('moderation.title')} onBack={goBack} />
            {isModerator && (
                <>
                    <View style={styles.segments}>
                        <Segments
                            label={t('moderation.listLabel')}
                            isLabelHidden
                            options={LISTS.map((value) => ({ value, label: t(`moderation.lists.${value}.label`) }))}
                            value={list}
                            onChange={setList}
                        />
                    </View>
                    {list === 'bans' ? <BanList /> : <QueueList key={list} state={list} />}
                </>
            )}
            {!member && <SignInPrompt />}
            {member && !isModerator && (
                <EmptyState
                    icon="lock-closed-outline"
                    title={t('connection.refusedTitle')}
                    message={t('errors:request.notModerator')}
                />
            )}
        </Screen>
    );
}
