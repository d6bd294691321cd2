import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Card from '../Card/Card';
import Chip from '../Chip/Chip';
import Icon from '../Icon/Icon';
import { styles } from './Banner.styles';

interface BannerProps {
    message: string;
    isError?: boolean;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
}

export default function Banner({ message, isError, icon, action }: BannerProps) {
    const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';

    return (
        <Card style={styles.banner}>
            <Icon
                name={icon ?? defaultIcon}
                size={Sizes.smallIcon}
                color={isError ? Colors.error : Colors.textSecondary}
            />
            <AppText role={isError ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
                {message}
            </AppText>
            {action && <Chip label={action.label} onPress={action.onPress} />}
        </Card>
    );
}
