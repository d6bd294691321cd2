import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './CellText.styles';

const LAST_SPACE_PATTERN = / (?=\S+$)/;

interface CellTextProps extends Pick<AppTextProps, 'variant' | 'tone' | 'maxFontSizeMultiplier'> {
    /** Puts the last word on a second line, so that neighbouring names never run together. */
    hasTwoLines?: boolean;
    children: string;
}

/** Text in a narrow cell. A single word is never broken across lines. */
export default function CellText({ variant = 'micro', hasTwoLines, children, ...textProps }: CellTextProps) {
    return (
        <AppText
            variant={variant}
            isDense
            numberOfLines={children.includes(' ') ? 2 : 1}
            style={[styles.text, variant !== 'body' && styles.condensed]}
            {...textProps}
        >
            {hasTwoLines ? children.replace(LAST_SPACE_PATTERN, '\n') : children}
        </AppText>
    );
}
