import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './CellText.styles';

interface CellTextProps extends Pick<AppTextProps, 'variant' | 'tone' | 'maxFontSizeMultiplier'> {
    children: string;
}

/** Text in a narrow cell. A single word is never broken across lines. */
export default function CellText({ variant = 'micro', children, ...textProps }: CellTextProps) {
    return (
        <AppText
            variant={variant}
            isDense
            numberOfLines={children.includes(' ') ? 2 : 1}
            style={[styles.text, variant === 'micro' && styles.condensed]}
            {...textProps}
        >
            {children}
        </AppText>
    );
}
