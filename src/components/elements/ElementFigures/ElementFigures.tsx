import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './ElementFigures.styles';

interface ElementFiguresProps extends Pick<AppTextProps, 'variant' | 'tone' | 'isBold' | 'testID'> {
    /** Omitted in the header row. */
    title?: string;
    titleColor?: string;
    figures: string[];
    accessory?: ReactNode;
}

/** The cells of one row of the element table. */
export default function ElementFigures({
    title,
    titleColor,
    figures,
    accessory,
    testID,
    ...textProps
}: ElementFiguresProps) {
    return (
        <View testID={testID} style={[styles.row, title === undefined ? styles.headerRow : styles.bodyRow]}>
            <AppText isBold isDense style={[styles.title, titleColor !== undefined && { color: titleColor }]}>
                {title}
            </AppText>
            {figures.map((figure, column) => (
                <AppText key={column} isDense style={styles.figure} {...textProps}>
                    {figure}
                </AppText>
            ))}
            <View style={styles.accessory}>{accessory}</View>
        </View>
    );
}
