import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { DENSE_MAX_FONT_SCALE, MAX_FONT_SCALE } from '@/Constants';
import type { FontSizes } from '@/Theme';
import Announcement from '../Announcement/Announcement';
import { styles } from './AppText.styles';

const HANJA_RUN_PATTERN = /([\u3400-\u9FFF]+)/;

export interface AppTextProps extends TextProps {
    /** `title` and `subtitle` are bold. */
    variant?: keyof typeof FontSizes;
    tone?: 'primary' | 'secondary' | 'accent' | 'error';
    isBold?: boolean;
    /** For cells of fixed width: limits how far the system font scale enlarges the text. */
    isDense?: boolean;
}

/** Pretendard has no hanja, so each run of them is set in the bundled serif. */
function applyHanjaFont(children: ReactNode): ReactNode {
    if (typeof children !== 'string' || !HANJA_RUN_PATTERN.test(children)) {
        return children;
    }
    // `split` with a capture group puts the captured runs at the odd indexes.
    return children.split(HANJA_RUN_PATTERN).map((run, index) =>
        index % 2 === 0 ? (
            run
        ) : (
            <Text key={index} style={styles.hanja}>
                {run}
            </Text>
        ),
    );
}

export default function AppText({
    variant = 'body',
    tone = 'primary',
    isBold,
    isDense,
    style,
    children,
    ...textProps
}: AppTextProps) {
    return (
        <Text
            lineBreakStrategyIOS="hangul-word"
            maxFontSizeMultiplier={isDense ? DENSE_MAX_FONT_SCALE : MAX_FONT_SCALE}
            style={[
                styles[variant],
                styles[tone],
                isBold && styles.bold,
                textProps.adjustsFontSizeToFit && styles.fitted,
                style,
            ]}
            {...textProps}
        >
            {applyHanjaFont(children)}
            {/* The native `Text` ignores `aria-live`. */}
            {textProps['aria-live'] !== undefined && typeof children === 'string' && (
                <Announcement message={children} isAlert={textProps.role === 'alert'} />
            )}
        </Text>
    );
}
