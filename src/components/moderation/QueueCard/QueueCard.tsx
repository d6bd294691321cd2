import type { QueueItem, QueueState } from '@contract/moderation';
import { REPORT_REASONS } from '@contract/reports';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill from '@/components/community/Pill/Pill';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { formatTimestampDate } from '@/content/timestampFormat';
import { useLanguage } from '@/hooks/useLanguage';
import QueueActions from '../QueueActions/QueueActions';
import { styles } from './QueueCard.styles';

interface QueueCardProps {
    item: QueueItem;
    state: QueueState;
}

export default memo(function QueueCard({ item, state }: QueueCardProps) {
    const { t } = useTranslation('community');
    const router = useRouter();
    const language = useLanguage();

    return (
        <Card
            role="article"
            title={`${t(`moderation.type.${item.targetType}`)} · ${t('moderation.reportCount', { count: item.reportCount })}`}
            accessory={
                <Chip
                    role="link"
                    label={t('moderation.openPost')}
                    onPress={() => router.navigate(`/community/post/${item.postId}`)}
                />
            }
        >
            <ChipGroup style={styles.pills}>
                {item.hiddenAutomatically && <Pill label={t('moderation.hiddenAutomatically')} tone="error" />}
                {item.authorBanned && <Pill label={t('moderation.authorBanned')} tone="error" />}
                {REPORT_REASONS.filter((reason) => item.reasonCounts[reason] > 0).map((reason) => (
                    <Pill
                        key={reason}
                        label={`${t(`report.reasons.${reason}.label`)} ${item.reasonCounts[reason]}`}
                        tone="primary"
                    />
                ))}
                <Pill
                    label={t(`moderation.queuedOn.${state}`, { date: formatTimestampDate(item.queuedAt, language) })}
                />
            </ChipGroup>
            <View style={styles.quote}>
                <AppText isBold numberOfLines={1}>
                    {item.authorNickname}
                </AppText>
                {item.title !== null && <AppText variant="subtitle">{item.title}</AppText>}
                <AppText variant="reading" selectable>
                    {item.body}
                </AppText>
            </View>
            <QueueActions item={item} state={state} />
        </Card>
    );
});
