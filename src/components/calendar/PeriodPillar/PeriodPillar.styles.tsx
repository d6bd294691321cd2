import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    withTenGod: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    // Moves below the pillar only when one word would not fit beside it.
    tenGod: { flexBasis: 44, flexGrow: 1, alignItems: 'flex-start' },
});
