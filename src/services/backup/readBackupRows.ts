import { z } from 'zod';
import { MAX_CHART_COUNT } from '../library/limits';
import { tryParseJson } from '../storage/storedValue';
import { BACKUP_FORMAT, BACKUP_VERSION } from './serializeBackup';

export type BackupFileErrorCode =
    | 'tooManyRows'
    | 'empty'
    | 'archive'
    | 'utf16'
    | 'notUtf8'
    | 'table'
    | 'notJson'
    | 'truncated'
    | 'malformedJson'
    | 'notBackup'
    | 'newerVersion';

/** The whole file is refused; `code` is the translation key of the cause. */
export class BackupFileError extends Error {
    readonly code: BackupFileErrorCode;

    constructor(code: BackupFileErrorCode) {
        super(`The backup file is refused: ${code}`);
        this.name = 'BackupFileError';
        this.code = code;
    }
}

const headerSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.coerce.number().int().min(1),
    charts: z.unknown().optional(),
});

function decodeText(bytes: Uint8Array): string {
    const signature = String.fromCharCode(...bytes.subarray(0, 4));
    if (signature === 'PK\x03\x04') {
        throw new BackupFileError('archive');
    }
    if (/^(\xFF\xFE|\xFE\xFF|[[{]\0|\0[[{])/.test(signature)) {
        throw new BackupFileError('utf16');
    }
    try {
        // With `stream`, a file cut inside a character is reported as truncated instead of as another encoding.
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    } catch {
        throw new BackupFileError('notUtf8');
    }
}

function hasUnclosedBracket(text: string): boolean {
    const structure = text.replace(/\\./g, '').replace(/"[^"\n]*"?/g, '');
    return structure.replace(/[^[{]+/g, '').length > structure.replace(/[^\]}]+/g, '').length;
}

function diagnoseInvalidJson(text: string): BackupFileErrorCode {
    if (text === '') {
        return 'empty';
    }
    if (/^[[{]/.test(text)) {
        return hasUnclosedBracket(text) ? 'truncated' : 'malformedJson';
    }
    return /^[^\n{<]*[,;\t]/.test(text) ? 'table' : 'notJson';
}

function selectRows(content: unknown): unknown {
    const header = headerSchema.safeParse(content);
    if (!header.success) {
        return content;
    }
    if (header.data.version > BACKUP_VERSION) {
        throw new BackupFileError('newerVersion');
    }
    return header.data.charts;
}

/** The unvalidated rows of an export or of a bare array. Throws a `BackupFileError` for any other file. */
export function readBackupRows(bytes: Uint8Array): unknown[] {
    const text = decodeText(bytes).trim();
    const content = tryParseJson(text);
    if (content === undefined) {
        throw new BackupFileError(diagnoseInvalidJson(text));
    }
    const rows = selectRows(content);
    if (!Array.isArray(rows)) {
        throw new BackupFileError('notBackup');
    }
    if (rows.length > MAX_CHART_COUNT) {
        throw new BackupFileError('tooManyRows');
    }
    return rows;
}
