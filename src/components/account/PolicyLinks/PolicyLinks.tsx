import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '@/components/ui/ListRow/ListRow';

export default function PolicyLinks() {
    const { t } = useTranslation('policies');
    const router = useRouter();

    return (
        <View>
            <ListRow
                role="link"
                icon="people-outline"
                title={t('rules.title')}
                onPress={() => router.navigate('/community-rules')}
            />
            <ListRow
                role="link"
                icon="lock-closed-outline"
                title={t('privacy.title')}
                onPress={() => router.navigate('/privacy')}
            />
        </View>
    );
}
