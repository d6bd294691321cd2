import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { createMember, createModerator, createPost, reportPost } from './support/communityApi';
import { signIn } from './support/communityPage';

test('no community screen has a serious accessibility violation', async ({ page }) => {
    const moderator = await createModerator();
    const post = await createPost(await createMember());
    await reportPost(moderator, post.id);

    async function checkScreen(url: string, loadedText: string) {
        await page.goto(url);
        await expect(page.getByText(loadedText).last()).toBeVisible();
        const { violations } = await new AxeBuilder({ page }).analyze();
        const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
            .soft(
                seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                url,
            )
            .toEqual([]);
    }

    await checkScreen('/sign-in', 'Send code');
    await checkScreen('/community-rules', '5 posts and 30 comments an hour');
    await checkScreen('/privacy', 'operator@example.com');
    await signIn(page, moderator);
    await checkScreen(`/community?tag=${post.tags[0]}`, post.title);
    await checkScreen(`/community/post/${post.id}`, 'No comments yet.');
    await checkScreen('/community/compose', 'Attach a chart');
    await checkScreen('/community/moderation', 'Open post');
    await checkScreen('/account', "You haven't blocked anyone.");
});
