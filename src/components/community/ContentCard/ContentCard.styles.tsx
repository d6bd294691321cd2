import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    // The negative margins give the menu button its full touch target without enlarging the card.
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: -Spacing.gutter,
        marginBottom: -Spacing.medium,
        marginRight: -Spacing.gutter,
    },
});
