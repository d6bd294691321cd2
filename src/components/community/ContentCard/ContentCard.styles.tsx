import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    // The negative margins give the menu button its full touch target without enlarging the card.
    menuButton: { marginVertical: -Spacing.medium, marginHorizontal: -Spacing.gutter },
});
