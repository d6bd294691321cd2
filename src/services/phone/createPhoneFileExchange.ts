import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange, PickedFile } from '../FileExchange';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Best effort: a copy that cannot be deleted now is deleted at the next start. */
function deleteExports(): void {
    try {
        new Directory(Paths.cache, EXPORT_DIRECTORY_NAME).delete();
    } catch {
        // `delete` also throws when the directory does not exist.
    }
}

/** Uses a handle because, on iOS, `File.write` with `append` raises an Objective-C exception when the disk is full. */
function writeChunks(file: File, chunks: Iterable<string>): void {
    const encoder = new TextEncoder();
    const handle = file.open();
    try {
        for (const chunk of chunks) {
            handle.writeBytes(encoder.encode(chunk));
        }
    } finally {
        handle.close();
    }
}

async function shareJsonFile(fileName: string, chunks: Iterable<string>): Promise<void> {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    writeChunks(file, chunks);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    // On Android the receiving app may read the file after the share sheet has closed.
    if (Platform.OS === 'ios') {
        deleteExports();
    }
}

async function pickFile(maxBytes: number): Promise<PickedFile> {
    // Any type, because messengers and cloud drives often label JSON as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) {
        return { status: 'cancelled' };
    }
    const file = new File(assets[0].uri);
    try {
        const byteCount = assets[0].size ?? file.size;
        return byteCount > maxBytes ? { status: 'tooLarge' } : { status: 'read', bytes: await file.bytes() };
    } finally {
        // iOS returns a temporary copy. Android returns the user's own document, which must not be deleted.
        if (Platform.OS === 'ios') {
            file.delete();
        }
    }
}

/** Also deletes the exports that the previous run left in the cache. */
export function createPhoneFileExchange(): FileExchange {
    deleteExports();
    return { shareJsonFile, pickFile };
}
