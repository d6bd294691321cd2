import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Banner from '@/components/ui/Banner/Banner';
import Card from '@/components/ui/Card/Card';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import TopBar from '@/components/ui/TopBar/TopBar';
import { MAX_YEAR, MIN_YEAR } from '@/engine';
import { useGoBack } from '@/hooks/useGoBack';
import FontCredits from '../FontCredits/FontCredits';
import SourceCredits from '../SourceCredits/SourceCredits';
import { styles } from './AboutScreen.styles';

export default function AboutScreen() {
    const { t } = useTranslation(['about', 'common']);
    const goBack = useGoBack('/settings');

    return (
        <Screen>
            <TopBar title={t('title')} onBack={goBack} />
            <ScrollBody>
                <View style={styles.identity}>
                    <Image aria-hidden source={require('@assets/icons/icon.png')} style={styles.icon} />
                    <AppText variant="title">{t('appName')}</AppText>
                    <AppText variant="reading" style={styles.tagline}>
                        {t('tagline')}
                    </AppText>
                    <AppText tone="secondary">{t('version', { version: Constants.expoConfig?.version })}</AppText>
                </View>
                <Banner icon="book-outline" message={t('common:studyNotice')} />
                <Card title={t('studyText.title')}>
                    <AppText variant="reading">{t('studyText.body')}</AppText>
                </Card>
                <Card title={t('calendar.title')}>
                    <AppText variant="reading">
                        {t('calendar.astronomy', { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
                    </AppText>
                    <AppText variant="reading">{t('calendar.clocks')}</AppText>
                </Card>
                <SourceCredits />
                <FontCredits />
            </ScrollBody>
        </Screen>
    );
}
