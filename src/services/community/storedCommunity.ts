import { memberSchema } from '@contract/members';
import { postSchema } from '@contract/posts';
import { defineStoredValue } from '../storage/storedValue';

/** The signed-in member, so that they are known offline. */
export const storedMember = defineStoredValue('community/member', memberSchema);

/** The first page of the unfiltered feed, as last fetched. */
export const storedFeed = defineStoredValue('community/feed', postSchema.array());
