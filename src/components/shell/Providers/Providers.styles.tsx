import { StyleSheet } from 'react-native';
import { Colors } from '@/Theme';

export const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: Colors.screen },
});
