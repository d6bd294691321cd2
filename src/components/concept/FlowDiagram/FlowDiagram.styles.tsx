import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';
import { LARGE_TILE_SIZE } from '../FlowNodeView/FlowNodeView.styles';

export const styles = StyleSheet.create({
    flow: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: Spacing.tight },
    connector: { minHeight: LARGE_TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
