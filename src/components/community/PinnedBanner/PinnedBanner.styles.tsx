import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: { paddingHorizontal: Spacing.gutter, paddingTop: Spacing.tight, paddingBottom: Spacing.small },
});
