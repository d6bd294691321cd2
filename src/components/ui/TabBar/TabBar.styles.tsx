import { StyleSheet } from 'react-native';
import { Colors, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    bar: { alignItems: 'center', backgroundColor: Colors.bar },
    tabs: { width: '100%', maxWidth: Sizes.maxContentWidth, height: Sizes.tabBar, flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
