import { View } from 'react-native';
import { useControlColor } from '@/hooks/useControlColor';
import AppText from '../AppText/AppText';
import Field from '../Field/Field';
import Touchable from '../Touchable/Touchable';
import { styles } from './Segments.styles';

interface SegmentsProps<Value extends string> {
    label: string;
    /** Keeps the label for screen readers only. */
    isLabelHidden?: boolean;
    options: readonly { value: Value; label: string }[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    error?: string;
}

/** An exclusive choice among a few short labels. Longer choices use `RadioList`. */
export default function Segments<Value extends string>({
    label,
    isLabelHidden,
    options,
    value,
    onChange,
    error,
}: SegmentsProps<Value>) {
    const backgroundColor = useControlColor();

    return (
        <Field label={isLabelHidden ? undefined : label} error={error}>
            <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }]}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.value}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[styles.segment, isSelected && styles.selected]}
                        >
                            <AppText
                                tone={isSelected ? 'accent' : 'primary'}
                                isBold={isSelected}
                                isDense={options.length > 2}
                                style={styles.label}
                            >
                                {option.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </Field>
    );
}
