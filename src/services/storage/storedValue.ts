import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
    /** Resolves to `null` when the key is absent or its content does not match the schema. */
    read(storage: KeyValueStorage): Promise<Value | null>;
    write(storage: KeyValueStorage, value: Value): Promise<void>;
    remove(storage: KeyValueStorage): Promise<void>;
}

/** Returns `undefined` when `text` is not valid JSON. */
export function tryParseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Defines one small, versioned, schema-checked value, such as the settings or a cache. */
export function defineStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
    const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
    return {
        async read(storage) {
            const text = await storage.getItem(key);
            if (text === null) {
                return null;
            }
            const result = envelopeSchema.safeParse(tryParseJson(text));
            return result.success ? result.data.value : null;
        },
        write: (storage, value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
        remove: (storage) => storage.removeItem(key),
    };
}
