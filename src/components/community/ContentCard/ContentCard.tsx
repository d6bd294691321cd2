import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { Colors } from '@/Theme';
import Byline from '../Byline/Byline';
import Pill from '../Pill/Pill';
import { styles } from './ContentCard.styles';

interface ContentCardProps {
    content: Post | Comment;
    title?: string;
    now: number;
    menuLabel: string;
    onOpenMenu: () => void;
    children?: ReactNode;
}

/** The author, menu button and full text of a post or comment. */
export default function ContentCard({ content, title, now, menuLabel, onOpenMenu, children }: ContentCardProps) {
    const { t } = useTranslation('community');

    if (content.status === 'deleted') {
        return (
            <Card role="article">
                <AppText variant="reading" tone="secondary">
                    {t('deleted')}
                </AppText>
            </Card>
        );
    }
    return (
        <Card role="article">
            <View style={styles.header}>
                <Byline content={content} now={now} />
                {content.status === 'hidden' && <Pill label={t('hidden')} tone="error" />}
                <View style={styles.menuButton}>
                    <RoundButton
                        icon="ellipsis-horizontal"
                        label={menuLabel}
                        color={Colors.textSecondary}
                        onPress={onOpenMenu}
                    />
                </View>
            </View>
            {title !== undefined && (
                <AppText role="heading" variant="title" selectable>
                    {title}
                </AppText>
            )}
            <AppText variant="reading" selectable>
                {content.body}
            </AppText>
            {children}
        </Card>
    );
}
