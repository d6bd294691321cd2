import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import { styles } from './EmptyState.styles';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    /** The `Button` for the next step. */
    children?: ReactNode;
}

/** Fills a screen that has nothing to show, whether it is empty or failed. */
export default function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            <View style={styles.iconCircle}>
                <Icon name={icon} size={32} />
            </View>
            <AppText role="heading" variant="title" style={styles.text}>
                {title}
            </AppText>
            <AppText variant="reading" tone="secondary" style={[styles.text, styles.message]}>
                {message}
            </AppText>
            {children}
        </View>
    );
}
