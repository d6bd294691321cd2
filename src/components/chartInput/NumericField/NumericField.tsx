import { useController, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import TextField, { type TextFieldProps } from '@/components/ui/TextField/TextField';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';

// Both keypads have digits, "-", "." and a return key. iOS's own numeric keypad has no "-" and no return key.
export const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumericFieldProps extends TextFieldProps {
    name: 'birthDate' | 'birthTime' | 'longitude';
    /** The parsed text in its standard form, which replaces the typed text on blur. */
    canonicalText?: string;
    /** Text with this many digits is validated at once; shorter text is validated on blur. */
    completeDigitCount?: number;
}

export default function NumericField({
    name,
    canonicalText,
    completeDigitCount = Infinity,
    ...textFieldProps
}: NumericFieldProps) {
    const { control, clearErrors, trigger } = useFormContext<ChartFormValues>();
    const { field, fieldState } = useController({ control, name });

    function handleChangeText(text: string) {
        field.onChange(text);
        if (text.replace(/\D/g, '').length >= completeDigitCount) {
            void trigger(name);
        } else {
            clearErrors(name);
        }
    }

    function handleBlur() {
        if (field.value !== '') {
            field.onChange(canonicalText ?? field.value);
            void trigger(name);
        }
    }

    return (
        <TextField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            {...textFieldProps}
        />
    );
}
