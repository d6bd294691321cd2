import type { Comment } from '@contract/comments';
import type { ContentStatus } from '@contract/content';
import type { Post } from '@contract/posts';
import type { PageRange, Sequenced } from './paging';

export type PostRow = Omit<Post, 'authorNickname'>;
export type CommentRow = Omit<Comment, 'authorNickname'>;

export interface PostFilter {
    status: ContentStatus;
    tag?: string;
    /** Excludes the authors whom this member blocks. */
    blockerId?: string;
}

interface CommentFilter {
    postId: string;
    statuses: ContentStatus[];
    /** Excludes the authors whom this member blocks. */
    blockerId?: string;
}

export interface ContentTables {
    posts: {
        findById(id: string): Promise<Post | undefined>;
        /** Newest first. */
        listPage(filter: PostFilter, range: PageRange): Promise<Sequenced<Post>[]>;
        listByAuthor(authorId: string): Promise<Pick<Post, 'id'>[]>;
        insert(post: PostRow): Promise<void>;
        update(ids: string[], changes: Partial<Omit<PostRow, 'id'>>): Promise<void>;
        /** Sets each post's `commentCount` to the number of its comments that have `status`. */
        recountComments(ids: string[], status: ContentStatus): Promise<void>;
    };
    comments: {
        findById(id: string): Promise<Comment | undefined>;
        /** Oldest first. */
        listPage(filter: CommentFilter, range: PageRange): Promise<Sequenced<Comment>[]>;
        listByAuthor(authorId: string): Promise<Pick<Comment, 'id' | 'postId'>[]>;
        insert(comment: CommentRow): Promise<void>;
        update(ids: string[], changes: Partial<Omit<CommentRow, 'id'>>): Promise<void>;
    };
}
