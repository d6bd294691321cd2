import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './Columns.styles';

interface ColumnsProps {
    /** The accessible name of each column. */
    labels: string[];
    /** One child a column. */
    children: ReactNode;
}

/** Columns of equal width, one for each side of a comparison. */
export default function Columns({ labels, children }: ColumnsProps) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child, index) => (
                <View role="group" aria-label={labels[index]} style={styles.column}>
                    {child}
                </View>
            ))}
        </View>
    );
}
