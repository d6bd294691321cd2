import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import RowText from '@/components/ui/RowText/RowText';
import Touchable from '@/components/ui/Touchable/Touchable';
import type { StudyTopic } from '@/content/studyTopics';
import { Sizes } from '@/Theme';
import { styles } from './TopicRow.styles';

interface TopicRowProps {
    topic: StudyTopic;
}

export default function TopicRow({ topic: { id, hanja } }: TopicRowProps) {
    const { t } = useTranslation('study');
    const router = useRouter();

    return (
        <Touchable onPress={() => router.navigate({ pathname: '/topic/[id]', params: { id } })} style={styles.row}>
            <View aria-hidden style={styles.emblem}>
                <AppText variant="subtitle" allowFontScaling={false}>
                    {hanja}
                </AppText>
            </View>
            <RowText title={t(`topics.${id}.title`)} description={t(`topics.${id}.summary`)} />
            <Icon name="chevron-forward" size={Sizes.smallIcon} />
        </Touchable>
    );
}
