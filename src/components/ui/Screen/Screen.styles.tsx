import { StyleSheet } from 'react-native';
import { Colors, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', backgroundColor: Colors.screen },
    column: { flex: 1, width: '100%', maxWidth: Sizes.maxContentWidth },
});
