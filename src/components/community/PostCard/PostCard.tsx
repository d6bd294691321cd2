import type { Post } from '@contract/posts';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { useAppDispatch } from '@/hooks/useAppStore';
import { cachePost } from '@/store/community/postsApi';
import { FontSizes } from '@/Theme';
import Byline from '../Byline/Byline';
import Pill from '../Pill/Pill';
import SnapshotTiles from '../SnapshotTiles/SnapshotTiles';
import { styles } from './PostCard.styles';

const TILE_SIZE = 22;

interface PostCardProps {
    post: Post;
    now: number;
}

export default memo(function PostCard({ post, now }: PostCardProps) {
    const { t } = useTranslation('community');
    const router = useRouter();
    const dispatch = useAppDispatch();

    function handlePress() {
        dispatch(cachePost(post));
        router.navigate(`/community/post/${post.id}`);
    }

    return (
        <Touchable role="link" onPress={handlePress} style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.text}>
                    <AppText variant="subtitle" numberOfLines={2}>
                        {post.title}
                    </AppText>
                    <AppText tone="secondary" numberOfLines={2}>
                        {post.body.replace(/\s+/g, ' ')}
                    </AppText>
                </View>
                {post.chartSnapshot && <SnapshotTiles pillars={post.chartSnapshot.pillars} size={TILE_SIZE} />}
            </View>
            {post.tags.length > 0 && (
                <View style={styles.tags}>
                    {post.tags.map((tag) => (
                        <Pill key={tag} label={`#${tag}`} numberOfLines={1} />
                    ))}
                </View>
            )}
            <View style={styles.footer}>
                <Byline content={post} now={now} />
                <View role="img" aria-label={t('comments.count', { count: post.commentCount })} style={styles.footer}>
                    <Icon name="chatbubble-outline" size={FontSizes.subtitle} />
                    <AppText tone="secondary">{post.commentCount}</AppText>
                </View>
            </View>
        </Touchable>
    );
});
