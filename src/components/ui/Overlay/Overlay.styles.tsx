import { StyleSheet } from 'react-native';
import { Colors } from '@/Theme';

export const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: Colors.backdrop },
});
