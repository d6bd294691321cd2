import { useState } from 'react';
import { BackupFileError, type BackupFileErrorCode } from '@/services/backup/readBackupRows';
import { LibraryFullError, MAX_FILE_BYTES } from '@/services/library/limits';
import { importBackup, type ImportReport } from '@/store/backupThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Bounds the number of renders that an import causes, whatever its size. */
const PROGRESS_STEP_COUNT = 50;

type ImportErrorCode = BackupFileErrorCode | 'tooLarge' | 'readFailed' | 'chartsFull' | 'notesFull' | 'storageFailed';

type ImportState =
    | { status: 'idle' }
    | { status: 'running'; progress: number }
    | { status: 'done'; report: ImportReport }
    | { status: 'failed'; errorCode: ImportErrorCode };

function getErrorCode(error: unknown): ImportErrorCode {
    if (error instanceof BackupFileError) {
        return error.code;
    }
    return error instanceof LibraryFullError ? `${error.limit}Full` : 'storageFailed';
}

export function useBackupImport() {
    const dispatch = useAppDispatch();
    const { files } = useServices();
    const [state, setState] = useState<ImportState>({ status: 'idle' });

    function showProgress(fraction: number) {
        const progress = Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
        setState((previous) =>
            previous.status === 'running' && previous.progress === progress
                ? previous
                : { status: 'running', progress },
        );
    }

    async function pickAndImport(): Promise<ImportState> {
        const file = await files.pickFile(MAX_FILE_BYTES).catch(() => null);
        if (file === null || file.status === 'tooLarge') {
            return { status: 'failed', errorCode: file?.status ?? 'readFailed' };
        }
        if (file.status === 'cancelled') {
            return { status: 'idle' };
        }
        return { status: 'done', report: await dispatch(importBackup(file.bytes, showProgress)) };
    }

    function startImport() {
        showProgress(0);
        pickAndImport().then(setState, (error) => setState({ status: 'failed', errorCode: getErrorCode(error) }));
    }

    return { state, startImport, dismissReport: () => setState({ status: 'idle' }) };
}
