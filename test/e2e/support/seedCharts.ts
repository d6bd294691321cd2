import type { Page } from '@playwright/test';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { toStorageItems } from '../../support/sampleCharts';

const BLANK_PATH = '/blank-for-seeding';

/** Replaces everything in the preview's storage with `items`. Navigate to the app afterwards. */
async function seedStorage(page: Page, items: Record<string, string>): Promise<void> {
    await page.route(`**${BLANK_PATH}`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await page.goto(BLANK_PATH);
    await page.evaluate(
        (entries) =>
            new Promise((resolve, reject) => {
                // The default database and store of idb-keyval.
                const request = indexedDB.open('keyval-store');
                request.onupgradeneeded = () => request.result.createObjectStore('keyval');
                request.onerror = () => reject(request.error);
                request.onsuccess = () => {
                    const transaction = request.result.transaction('keyval', 'readwrite');
                    const store = transaction.objectStore('keyval');
                    store.clear();
                    entries.forEach(([key, value]) => store.put(value, key));
                    transaction.oncomplete = () => resolve(undefined);
                    transaction.onerror = () => reject(transaction.error);
                };
            }),
        Object.entries(items),
    );
}

/** Replaces everything in the preview's storage with `profiles` and `notes`. Navigate to the app afterwards. */
export function seedCharts(page: Page, profiles: ChartProfile[], notes: ChartNote[] = []): Promise<void> {
    return seedStorage(page, toStorageItems(profiles, notes));
}
