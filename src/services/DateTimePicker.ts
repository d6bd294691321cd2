import type { ComponentType } from 'react';
import type { Language } from '@/types/settings';

export type PickerMode = 'date' | 'time';

/** Values are wall-clock text, `YYYY-MM-DD` or `HH:mm`, so that no time zone takes part. */
export interface PickerOptions {
    mode: PickerMode;
    value: string;
    language: Language;
    onChange: (value: string) => void;
}

/** Android's picker is a system dialog. iOS's is a view, which the app presents in a sheet. */
export type DateTimePicker =
    | { presentation: 'dialog'; openDialog: (options: PickerOptions) => void }
    | { presentation: 'inline'; InlinePicker: ComponentType<PickerOptions> };
