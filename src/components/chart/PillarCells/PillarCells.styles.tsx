import { StyleSheet } from 'react-native';
import { Radii } from '@/Theme';

export const styles = StyleSheet.create({
    hiddenStems: { alignItems: 'center', justifyContent: 'center', borderRadius: Radii.input },
});
