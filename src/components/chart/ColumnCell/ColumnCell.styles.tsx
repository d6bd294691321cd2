import { StyleSheet } from 'react-native';
import { Radii } from '@/Theme';

export const styles = StyleSheet.create({
    cell: { justifyContent: 'center', borderRadius: Radii.input },
});
