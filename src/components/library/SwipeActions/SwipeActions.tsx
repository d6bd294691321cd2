import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import RowButton from '@/components/ui/RowButton/RowButton';
import type { ChartAction } from '@/hooks/useChartActions';
import { Colors } from '@/Theme';
import { styles } from './SwipeActions.styles';

const ACTIONS = [
    { action: 'edit', icon: 'create-outline', color: Colors.text },
    { action: 'delete', icon: 'trash-outline', color: Colors.onAccent },
] as const;

interface SwipeActionsProps {
    /** `null` while the row covers the buttons. They are then not mounted, so screen readers do not stop on them. */
    onAction: ((action: ChartAction) => void) | null;
}

export default function SwipeActions({ onAction }: SwipeActionsProps) {
    const { t } = useTranslation();

    return (
        <View style={styles.actions}>
            {onAction &&
                ACTIONS.map(({ action, icon, color }) => (
                    <RowButton key={action} onPress={() => onAction(action)} style={[styles.action, styles[action]]}>
                        <Icon name={icon} color={color} />
                        <AppText isBold isDense style={{ color }}>
                            {t(action)}
                        </AppText>
                    </RowButton>
                ))}
        </View>
    );
}
