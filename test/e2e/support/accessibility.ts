import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function listSeriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Polls, because axe reports low contrast while an element is fading in. */
export async function expectNoSeriousViolations(page: Page) {
    await expect.poll(() => listSeriousViolations(page), { timeout: 45_000 }).toEqual([]);
}
