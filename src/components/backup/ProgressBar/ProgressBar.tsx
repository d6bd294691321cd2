import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { styles } from './ProgressBar.styles';

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
}

export default function ProgressBar({ label, fraction }: ProgressBarProps) {
    const percent = Math.round(100 * fraction);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.container}
        >
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
            <AppText tone="secondary">{`${label} ${percent}%`}</AppText>
        </View>
    );
}
