import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { TZDATA_VERSION } from '@/engine';

const CREDIT_IDS = ['classics', 'usage', 'astronomy', 'places', 'holidays'] as const;

const CLASSICS =
    '三命通會, 淵海子平, 五行精紀, 協紀辨方書, 星曆考原, 星學大成, 神峰通考, 卜筮全書, 滴天髓闡微, 窮通寶鑑, 五行大義, 禽星易見, 神機妙算一掌經';

export default function SourceCredits() {
    const { t } = useTranslation('about');

    return (
        <Card title={t('credits.title')}>
            {CREDIT_IDS.map((id) => (
                <View key={id}>
                    <AppText variant="reading">{t(`credits.${id}.title`)}</AppText>
                    <AppText tone="secondary">
                        {t(`credits.${id}.body`, { classics: CLASSICS, tzdataVersion: TZDATA_VERSION })}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}
