import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { formatTimestampAge } from '@/content/timestampFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './Byline.styles';

interface BylineProps {
    content: { authorNickname: string | null; createdAt: string; editedAt: string | null };
    now: number;
}

export default function Byline({ content: { authorNickname, createdAt, editedAt }, now }: BylineProps) {
    const { t } = useTranslation('community');
    const language = useLanguage();

    return (
        <View style={styles.byline}>
            <AppText isBold numberOfLines={1} style={styles.nickname}>
                {authorNickname}
            </AppText>
            <AppText tone="secondary">
                {formatTimestampAge(createdAt, now, language, t)}
                {editedAt !== null && ` · ${t('edited')}`}
            </AppText>
        </View>
    );
}
