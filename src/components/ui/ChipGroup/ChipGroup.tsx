import { View, type ViewProps } from 'react-native';
import { styles } from './ChipGroup.styles';

export default function ChipGroup({ style, ...viewProps }: ViewProps) {
    return <View style={[styles.group, style]} {...viewProps} />;
}
