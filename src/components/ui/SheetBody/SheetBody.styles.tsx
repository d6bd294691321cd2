import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    content: {
        gap: Spacing.gutter,
        paddingHorizontal: Spacing.medium,
        paddingTop: Spacing.tight,
        paddingBottom: Spacing.large,
    },
});
