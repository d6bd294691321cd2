import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { phoneDateTimePicker } from '@/services/phone/phoneDateTimePicker';

const mockOpenAndroidDialog = jest.fn();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const pickerModule = { open: (options) => mockOpenAndroidDialog(options) };
    return {
        ...registry,
        getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? pickerModule : registry.getEnforcing(name)),
    };
});

/** Runs the library's own JavaScript, answers from the native side with `timestamp`, and returns what that side got. */
function pickTimestamp(options, timestamp) {
    if (phoneDateTimePicker.presentation === 'dialog') {
        mockOpenAndroidDialog.mockResolvedValue({ action: `${options.mode}SetAction`, timestamp, utcOffset: 0 });
        phoneDateTimePicker.openDialog(options);
        const { value, timeZoneName } = mockOpenAndroidDialog.mock.lastCall[0];
        return { timestamp: value, timeZoneName };
    }
    render(<phoneDateTimePicker.InlinePicker {...options} />);
    fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });
    return { timestamp: screen.root.props.date, timeZoneName: screen.root.props.timeZoneName };
}

test.each([
    ['date', '1900-01-01', Date.UTC(1900, 0, 1, 12)],
    ['date', '1970-01-01', Date.UTC(1970, 0, 1, 12)],
    ['date', '2100-12-31', Date.UTC(2100, 11, 31, 12)],
    ['time', '00:00', Date.UTC(2000, 0, 1)],
    ['time', '23:59', Date.UTC(2000, 0, 1, 23, 59)],
])('the %s %s makes a round trip through the native picker in UTC', async (mode, value, timestamp) => {
    const onChange = jest.fn();

    const nativeInput = pickTimestamp({ mode, value, language: 'en', onChange }, timestamp);

    expect(nativeInput).toEqual({ timestamp, timeZoneName: 'UTC' });
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(value));
});
