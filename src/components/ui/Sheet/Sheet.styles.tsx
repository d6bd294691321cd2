import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    modal: { margin: 0, alignItems: 'center', justifyContent: 'flex-end' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: Sizes.maxContentWidth,
        borderTopLeftRadius: Radii.button,
        borderTopRightRadius: Radii.button,
        backgroundColor: Colors.bar,
    },
    fullHeight: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    handle: {
        width: 40,
        height: 4,
        alignSelf: 'center',
        marginTop: Spacing.gutter,
        borderRadius: 2,
        backgroundColor: Colors.switchTrack,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: Spacing.medium,
        paddingRight: Spacing.tight,
        paddingVertical: Spacing.small,
    },
    headerWithBack: { paddingLeft: Spacing.tight },
    titles: { flex: 1 },
});
