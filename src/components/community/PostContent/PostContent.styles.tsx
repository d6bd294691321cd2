import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    commentsHeading: { paddingHorizontal: Spacing.tight, paddingTop: Spacing.gutter },
});
