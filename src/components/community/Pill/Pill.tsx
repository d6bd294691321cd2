import { View } from 'react-native';
import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './Pill.styles';

interface PillProps {
    label: string;
    tone?: AppTextProps['tone'];
}

/** A tag or status on a card. Unlike a `Chip`, it is not a control. */
export default function Pill({ label, tone = 'secondary' }: PillProps) {
    return (
        <View style={styles.pill}>
            <AppText variant="caption" tone={tone}>
                {label}
            </AppText>
        </View>
    );
}
