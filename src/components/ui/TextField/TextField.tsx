import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/Constants';
import { useControlColor } from '@/hooks/useControlColor';
import { Colors } from '@/Theme';
import Field from '../Field/Field';
import { styles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
    ref?: Ref<TextInput>;
    label: string;
    hint?: string;
    error?: string;
    /** A `RoundButton` inside the field's right edge. */
    accessory?: ReactNode;
}

export default function TextField({ label, hint, error, accessory, style, ...inputProps }: TextFieldProps) {
    const backgroundColor = useControlColor();

    return (
        <Field label={label} hint={hint} error={error}>
            <View style={[styles.box, { backgroundColor }, error !== undefined && styles.invalid]}>
                <TextInput
                    aria-label={label}
                    placeholderTextColor={Colors.textSecondary}
                    selectionColor={Colors.accent}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={[styles.input, inputProps.multiline && styles.multiline, style]}
                    {...inputProps}
                />
                {accessory}
            </View>
        </Field>
    );
}
