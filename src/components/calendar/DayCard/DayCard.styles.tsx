import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.tight },
    titles: { flex: 1, alignItems: 'flex-start' },
    lunarDate: { minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
});
