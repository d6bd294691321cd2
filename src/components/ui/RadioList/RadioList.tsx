import { View } from 'react-native';
import { Colors } from '@/Theme';
import Field from '../Field/Field';
import Icon from '../Icon/Icon';
import ListRow from '../ListRow/ListRow';

interface RadioListProps<Value extends string> {
    label: string;
    options: readonly { value: Value; label: string; description?: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

export default function RadioList<Value extends string>({ label, options, value, onChange }: RadioListProps<Value>) {
    return (
        <Field label={label}>
            <View role="radiogroup" aria-label={label}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <ListRow
                            key={option.value}
                            role="radio"
                            aria-checked={isSelected}
                            title={option.label}
                            description={option.description}
                            onPress={() => onChange(option.value)}
                            accessory={
                                isSelected ? (
                                    <Icon name="radio-button-on" color={Colors.accent} />
                                ) : (
                                    <Icon name="radio-button-off" />
                                )
                            }
                        />
                    );
                })}
            </View>
        </Field>
    );
}
