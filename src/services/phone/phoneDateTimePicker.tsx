import NativePicker, { DateTimePickerAndroid, type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { MAX_YEAR, MIN_YEAR } from '@/engine';
import type { DateTimePicker, PickerMode, PickerOptions } from '../DateTimePicker';

const DATE_RANGE = {
    minimumDate: new Date(`${MIN_YEAR}-01-01T00:00:00Z`),
    maximumDate: new Date(`${MAX_YEAR}-12-31T23:59:59Z`),
};

/** Never returns timestamp 0, which the iOS view treats as an unset prop. */
function toUtcDate(mode: PickerMode, value: string): Date {
    return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromUtcDate(mode: PickerMode, date: Date): string {
    const [dateText, timeText] = date.toISOString().split('T');
    return mode === 'date' ? dateText : timeText.slice(0, 'HH:mm'.length);
}

function createNativeProps({ mode, value, onChange }: PickerOptions) {
    return {
        mode,
        display: 'spinner' as const,
        // In the device's zone, the OS and Hermes can disagree on historical offsets and shift the date.
        timeZoneName: 'UTC',
        value: toUtcDate(mode, value),
        ...(mode === 'date' && DATE_RANGE),
        onChange(event: DateTimePickerEvent, date?: Date) {
            if (event.type === 'set' && date) {
                onChange(fromUtcDate(mode, date));
            }
        },
    };
}

function openAndroidDialog(options: PickerOptions): void {
    DateTimePickerAndroid.open(createNativeProps(options));
}

function IosPicker(options: PickerOptions) {
    return <NativePicker {...createNativeProps(options)} locale={options.language} themeVariant="dark" />;
}

export const phoneDateTimePicker: DateTimePicker =
    Platform.OS === 'android'
        ? { presentation: 'dialog', openDialog: openAndroidDialog }
        : { presentation: 'inline', InlinePicker: IosPicker };
