import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.tight, backgroundColor: Colors.bar },
});
