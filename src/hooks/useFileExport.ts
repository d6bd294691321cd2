import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppThunk } from '@/store/appStore';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Shares the result of `createChunks` as `<baseName>-YYYY-MM-DD.json`. */
export function useFileExport(baseName: string, createChunks: () => AppThunk<Promise<Iterable<string>>>) {
    const { t } = useTranslation('backup');
    const dispatch = useAppDispatch();
    const { files, showToast } = useServices();
    const [isPreparing, setIsPreparing] = useState(false);

    async function exportFile() {
        setIsPreparing(true);
        try {
            // The busy state ends before sharing, because `shareJsonFile` may never settle.
            const chunks = await dispatch(createChunks()).finally(() => setIsPreparing(false));
            await files.shareJsonFile(`${baseName}-${formatISO(Date.now(), { representation: 'date' })}.json`, chunks);
        } catch {
            showToast(t('export.failed'));
        }
    }

    return { exportFile, isPreparing };
}
