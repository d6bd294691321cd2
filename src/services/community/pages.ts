import type { Page } from '@contract/paging';

export function includesItem(pages: Page<{ id: string }>[], id: string): boolean {
    return pages.some((page) => page.items.some((item) => item.id === id));
}

/** Mutates `pages`, which is an Immer draft. */
export function replaceItem<Item extends { id: string }>(pages: Page<Item>[], replacement: Item): void {
    for (const page of pages) {
        page.items = page.items.map((item) => (item.id === replacement.id ? replacement : item));
    }
}

/** Mutates `pages`, which is an Immer draft. */
export function removeItem(pages: Page<{ id: string }>[], id: string): void {
    for (const page of pages) {
        page.items = page.items.filter((item) => item.id !== id);
    }
}
