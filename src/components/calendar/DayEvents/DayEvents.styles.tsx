import { StyleSheet } from 'react-native';
import { CalendarColors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    line: { paddingVertical: Spacing.tight },
    solarTerm: { color: CalendarColors.solarTerm },
    holiday: { color: CalendarColors.holiday },
});
