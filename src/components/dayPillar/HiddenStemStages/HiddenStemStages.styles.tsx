import { StyleSheet } from 'react-native';
import { Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    role: { minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
    term: { alignSelf: 'stretch' },
});
