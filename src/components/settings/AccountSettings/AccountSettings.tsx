import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PolicyLinks from '@/components/account/PolicyLinks/PolicyLinks';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useMember } from '@/hooks/community/useSession';

export default function AccountSettings() {
    const { t } = useTranslation(['account', 'common']);
    const router = useRouter();
    const member = useMember();

    return (
        <Card title={t('common:tabs.community')}>
            <View>
                <ListRow
                    role="link"
                    icon="person-circle-outline"
                    title={t('title')}
                    value={member ? (member.nickname ?? t('nickname.none')) : t('signIn.action')}
                    onPress={() => router.navigate(member ? '/account' : '/sign-in')}
                />
                <PolicyLinks />
            </View>
        </Card>
    );
}
