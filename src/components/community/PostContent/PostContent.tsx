import type { Post } from '@contract/posts';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Chip from '@/components/ui/Chip/Chip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import AttachedChart from '../AttachedChart/AttachedChart';
import ContentCard from '../ContentCard/ContentCard';
import { styles } from './PostContent.styles';

interface PostContentProps {
    post: Post;
    now: number;
    onOpenMenu: (post: Post) => void;
}

/** Everything above a post's comments. */
export default memo(function PostContent({ post, now, onOpenMenu }: PostContentProps) {
    const { t } = useTranslation('community');
    const router = useRouter();

    return (
        <>
            <ContentCard
                content={post}
                title={post.title}
                now={now}
                menuLabel={t('menu.post')}
                onOpenMenu={() => onOpenMenu(post)}
            >
                {post.tags.length > 0 && (
                    <ChipGroup>
                        {post.tags.map((tag) => (
                            <Chip
                                key={tag}
                                label={`#${tag}`}
                                onPress={() => router.dismissTo({ pathname: '/community', params: { tag } })}
                            />
                        ))}
                    </ChipGroup>
                )}
            </ContentCard>
            {post.chartSnapshot && (
                <BelowFold>
                    <AttachedChart snapshot={post.chartSnapshot} />
                </BelowFold>
            )}
            <AppText role="heading" variant="subtitle" style={styles.commentsHeading}>
                {t('comments.count', { count: post.commentCount })}
            </AppText>
        </>
    );
});
