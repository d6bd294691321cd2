import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    inline: { width: 100, flexDirection: 'row', alignItems: 'center' },
    stacked: { width: 60, paddingBottom: Spacing.tight },
});
