import { StyleSheet } from 'react-native';
import { CalendarColors, Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    cell: {
        flex: 1,
        minHeight: 66,
        alignItems: 'center',
        paddingVertical: 2,
        borderRadius: Radii.tile,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selected: { borderColor: Colors.accent },
    saturday: { color: CalendarColors.saturday },
    holiday: { color: CalendarColors.holiday },
    solarTerm: { color: CalendarColors.solarTerm, textAlign: 'center' },
    today: {
        overflow: 'hidden',
        paddingHorizontal: Spacing.small,
        borderRadius: Radii.tile,
        backgroundColor: Colors.text,
        color: Colors.screen,
    },
});
