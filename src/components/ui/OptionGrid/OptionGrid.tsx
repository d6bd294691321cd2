import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';
import { styles } from './OptionGrid.styles';

interface OptionGridProps<Value extends string | number> {
    /** Read by screen readers; not drawn. */
    label: string;
    /** An option draws its `content`, or its `label` when it has none. */
    options: readonly { value: Value; label: string; content?: ReactNode; columnSpan?: number }[];
    columnCount: number;
    value: Value | undefined;
    onChange: (value: Value) => void;
}

/** An exclusive choice among many short options, all visible at once. */
export default function OptionGrid<Value extends string | number>({
    label,
    options,
    columnCount,
    value,
    onChange,
}: OptionGridProps<Value>) {
    // Rounded down, because a row whose widths sum past 100% wraps one option early.
    const columnPercent = Math.floor(10_000 / columnCount) / 100;

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {options.map(({ columnSpan = 1, ...option }) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.option,
                            { width: `${columnSpan * columnPercent}%` },
                            isSelected && styles.selected,
                        ]}
                    >
                        {option.content ?? (
                            <AppText
                                tone={isSelected ? 'accent' : 'primary'}
                                isBold={isSelected}
                                isDense
                                numberOfLines={1}
                                adjustsFontSizeToFit
                            >
                                {option.label}
                            </AppText>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}
