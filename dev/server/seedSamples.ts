import { requireFound } from '../../server/rules/access';
import { findOrCreateAccount, setNickname, setRole } from '../../server/rules/accounts';
import { createComment } from '../../server/rules/comments';
import type { Context } from '../../server/rules/context';
import { createPost } from '../../server/rules/posts';
import { createReport } from '../../server/rules/reports';
import { SAMPLE_THREADS, TEST_LOGINS, type LoginName } from './samples';

function backdateContext(context: Context, ageHours: number): Context {
    return { ...context, getTime: () => context.getTime() - ageHours * 3_600_000 };
}

/** Writes the samples through the rules, so that counts and the queue are consistent. */
export async function seedSamples(context: Context): Promise<void> {
    const { store } = context;
    const getAccount = async (name: LoginName) =>
        requireFound(await store.members.findByEmail(TEST_LOGINS[name].email));

    for (const { email, nickname, role } of Object.values(TEST_LOGINS)) {
        const account = await store.runTransaction((transaction) => findOrCreateAccount(context, transaction, email));
        await setNickname(context, account, nickname);
        await setRole(store, email, role);
    }

    for (const thread of SAMPLE_THREADS) {
        const postContext = backdateContext(context, thread.ageHours);
        const post = await createPost(postContext, await getAccount(thread.author), thread.post);

        for (const [index, { author, body, spamReporters = [] }] of thread.comments.entries()) {
            const commentContext = backdateContext(context, thread.ageHours - index - 1);
            const comment = await createComment(commentContext, await getAccount(author), post.id, { body });
            for (const reporter of spamReporters) {
                const report = { targetType: 'comment', targetId: comment.id, reason: 'spam' } as const;
                await createReport(commentContext, await getAccount(reporter), report);
            }
        }
    }
}
