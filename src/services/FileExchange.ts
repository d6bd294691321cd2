export type PickedFile = { status: 'cancelled' } | { status: 'tooLarge' } | { status: 'read'; bytes: Uint8Array };

export interface FileExchange {
    /** Opens the share sheet for a UTF-8 JSON file. On iOS it never settles if the user cancels inside a target app. */
    shareJsonFile(fileName: string, chunks: Iterable<string>): Promise<void>;
    /** Opens the file picker. A file of more than `maxBytes` is not read. */
    pickFile(maxBytes: number): Promise<PickedFile>;
}
