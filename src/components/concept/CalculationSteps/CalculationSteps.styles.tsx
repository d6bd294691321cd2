import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

const DOT_SIZE = 8;

export const styles = StyleSheet.create({
    step: { flexDirection: 'row', gap: Spacing.gutter },
    // Shifted down so that the dot is level with the first line of text.
    rail: { top: DOT_SIZE, alignItems: 'center' },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: Colors.textSecondary },
    line: { flex: 1, width: 2, backgroundColor: Colors.divider },
    content: { flex: 1 },
    contentBeforeNext: { paddingBottom: Spacing.gutter },
    summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: Spacing.gutter },
    summaryText: { flexShrink: 1 },
});
