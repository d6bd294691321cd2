import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    container: { borderRadius: Radii.card },
    card: { flexDirection: 'row', overflow: 'hidden', borderRadius: Radii.card, backgroundColor: Colors.card },
    summary: { flex: 1 },
    menu: { width: Sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
