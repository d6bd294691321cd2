import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './CellText.styles';

interface CellTextProps extends Pick<AppTextProps, 'variant' | 'tone' | 'isBold'> {
    children: string;
}

/** Text in a narrow cell. It wraps between words only; a word that is too long shrinks instead. */
export default function CellText({ variant = 'micro', children, ...textProps }: CellTextProps) {
    return (
        <AppText
            variant={variant}
            isDense
            adjustsFontSizeToFit
            numberOfLines={children.includes(' ') ? 2 : 1}
            style={[styles.text, variant === 'micro' && styles.condensed]}
            {...textProps}
        >
            {children}
        </AppText>
    );
}
