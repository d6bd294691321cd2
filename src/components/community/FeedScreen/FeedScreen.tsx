import type { Post } from '@contract/posts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import FloatingButton from '@/components/library/FloatingButton/FloatingButton';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useFeed } from '@/hooks/community/useFeed';
import { useRequireSignIn } from '@/hooks/community/useRequireSignIn';
import { useIsModerator, useMember } from '@/hooks/community/useSession';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { backendApi } from '@/store/backendApi';
import PagedList from '../PagedList/PagedList';
import PinnedBanner from '../PinnedBanner/PinnedBanner';
import PostCard from '../PostCard/PostCard';
import TagFilter from '../TagFilter/TagFilter';

export default function FeedScreen() {
    const { t } = useTranslation(['community', 'common', 'account', 'errors']);
    const router = useRouter();
    const dispatch = useAppDispatch();
    const tag = useLocalSearchParams<{ tag?: string }>().tag || undefined;
    const { query, posts, frequentTags } = useFeed(tag);
    const member = useMember();
    const isModerator = useIsModerator();
    const requireSignIn = useRequireSignIn();
    const now = useNow();
    const listRef = useRef<FlatList<Post>>(null);
    const ownNewestPostId = member && posts?.[0]?.authorId === member.id ? posts[0].id : null;

    // Brings a post that the member has just published into view.
    useEffect(() => {
        if (ownNewestPostId !== null) {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    }, [ownNewestPostId]);

    return (
        <Screen hasTabBar>
            <TopBar title={t('common:tabs.community')}>
                {isModerator && (
                    <RoundButton
                        icon="shield-checkmark-outline"
                        label={t('moderation.title')}
                        onPress={() => router.navigate('/community/moderation')}
                    />
                )}
                <RoundButton
                    icon={member ? 'person-circle-outline' : 'log-in-outline'}
                    label={member ? t('account:title') : t('account:signIn.action')}
                    onPress={() => router.navigate(member ? '/account' : '/sign-in')}
                />
            </TopBar>
            <TagFilter
                tags={frequentTags}
                selectedTag={tag}
                onSelect={(selectedTag) => router.setParams({ tag: selectedTag })}
            />
            {member?.banned && <PinnedBanner icon="ban-outline" message={t('errors:request.banned')} />}
            <PagedList
                key={tag}
                ref={listRef}
                query={query}
                items={posts}
                getKey={(post) => post.id}
                renderItem={({ item }) => <PostCard post={item} now={now} />}
                onRefresh={() => dispatch(backendApi.util.invalidateTags(['Member']))}
                hasFloatingButton
                emptyState={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title={t('feed.emptyTitle')}
                        message={tag === undefined ? t('feed.emptyMessage') : t('feed.emptyTagMessage', { tag })}
                    />
                }
            />
            {!member?.banned && (
                <FloatingButton
                    label={t('compose.action')}
                    onPress={() => requireSignIn(() => router.navigate('/community/compose'))}
                />
            )}
        </Screen>
    );
}
