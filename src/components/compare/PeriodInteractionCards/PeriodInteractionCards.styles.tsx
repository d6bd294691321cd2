import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    relations: { gap: Spacing.small },
    stars: { justifyContent: 'center' },
    centered: { textAlign: 'center' },
});
