import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { styles } from '../ScrollBody/ScrollBody.styles';

/** Leaves room for the error message under the focused field. */
const KEYBOARD_CLEARANCE = 60;

/** A `ScrollBody` that keeps the focused field above the keyboard. */
export default function FormBody(scrollViewProps: ComponentProps<typeof KeyboardAwareScrollView>) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollViewProps}
        />
    );
}
