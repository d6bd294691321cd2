import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { Colors, Sizes } from '@/Theme';
import { styles } from './ColumnHeader.styles';

interface ColumnHeaderProps {
    title: string;
    /** Makes the header a button that changes what the column shows. */
    action?: { label: string; onPress: () => void };
}

/** Names one side of a comparison. It sits above the scroll view, so that it labels every card. */
export default function ColumnHeader({ title, action }: ColumnHeaderProps) {
    const text = (
        <AppText variant="subtitle" numberOfLines={1} isDense style={styles.title}>
            {title}
        </AppText>
    );

    return action ? (
        <Touchable aria-label={`${action.label}: ${title}`} onPress={action.onPress} style={styles.header}>
            {text}
            <Icon name="chevron-down" size={Sizes.smallIcon} color={Colors.accent} />
        </Touchable>
    ) : (
        <View style={styles.header}>{text}</View>
    );
}
