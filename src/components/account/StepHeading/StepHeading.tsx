import { View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import type { IconName } from '@/types/icon';
import { styles } from './StepHeading.styles';

interface StepHeadingProps {
    icon: IconName;
    title: string;
    message: string;
}

/** The layout of `EmptyState` at its natural height, above a form. */
export default function StepHeading(props: StepHeadingProps) {
    return (
        <View style={styles.container}>
            <EmptyState {...props} />
        </View>
    );
}
