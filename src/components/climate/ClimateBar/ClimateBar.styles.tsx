import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    bar: { flex: 1, gap: Spacing.small },
    track: { height: 8, alignItems: 'center', justifyContent: 'center', borderRadius: 4, backgroundColor: Colors.bar },
    fill: { position: 'absolute', height: '100%' },
    negative: { right: '50%', borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
    positive: { left: '50%', borderTopRightRadius: 4, borderBottomRightRadius: 4 },
    zero: { width: 2, height: 14, backgroundColor: Colors.textSecondary },
    caption: { textAlign: 'center' },
});
