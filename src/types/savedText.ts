import type { LengthRange } from '@contract/limits';
import { createTextSchema } from '@contract/text';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Also rejects the character that a failed encoding conversion leaves in place of the original text. */
export function createSavedTextSchema(length: LengthRange, normalize: (text: string) => string) {
    return createTextSchema(length, normalize).superRefine((text, context) => {
        if (text.includes(REPLACEMENT_CHARACTER)) {
            context.addIssue({ code: 'invalid_format', format: 'text', message: 'must not contain U+FFFD' });
        }
    });
}
