import { View } from 'react-native';
import AppText, { type AppTextProps } from '@/components/ui/AppText/AppText';
import { styles } from './Pill.styles';

interface PillProps extends Pick<AppTextProps, 'tone' | 'numberOfLines'> {
    label: string;
}

/** A tag or status on a card. Unlike a `Chip`, it is not a control. */
export default function Pill({ label, tone = 'secondary', numberOfLines }: PillProps) {
    return (
        <View style={styles.pill}>
            <AppText variant="caption" tone={tone} numberOfLines={numberOfLines}>
                {label}
            </AppText>
        </View>
    );
}
