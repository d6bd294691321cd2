import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import PostEditor from '../PostEditor/PostEditor';
import PostGate from '../PostGate/PostGate';

export default function EditPostScreen() {
    const { t } = useTranslation('community');
    const goBack = useGoBack('/community');

    return (
        <Screen>
            <TopBar title={t('compose.editTitle')} subtitle={t('draft.savedAsYouType')} onBack={goBack} />
            <PostGate>{(post) => <PostEditor editedPost={post} onSent={goBack} />}</PostGate>
        </Screen>
    );
}
