import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import PostEditor from '../PostEditor/PostEditor';

export default function ComposeScreen() {
    const { t } = useTranslation('community');
    const router = useRouter();
    const goBack = useGoBack('/community');

    return (
        <Screen>
            <TopBar title={t('compose.title')} subtitle={t('draft.savedAsYouType')} onBack={goBack} />
            {/* Drops the feed's tag filter, which might exclude the new post. */}
            <PostEditor onSent={() => router.dismissTo('/community')} />
        </Screen>
    );
}
