import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    // No horizontal padding, so that the strips scroll to the edges of the card.
    card: { gap: 0, padding: 0, paddingTop: Spacing.tight },
});
