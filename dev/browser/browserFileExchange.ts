import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '@/services/FileExchange';

/** Downloads the file in place of the share sheet. */
export const browserFileExchange: FileExchange = {
    async shareJsonFile(fileName, chunks) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([...chunks], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    async pickFile(maxBytes) {
        const { assets } = await getDocumentAsync({ base64: false });
        const file = assets?.[0].file;
        if (!file) {
            return { status: 'cancelled' };
        }
        return file.size > maxBytes
            ? { status: 'tooLarge' }
            : { status: 'read', bytes: new Uint8Array(await file.arrayBuffer()) };
    },
};
