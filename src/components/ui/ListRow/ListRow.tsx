import type { ReactNode } from 'react';
import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import RowText from '../RowText/RowText';
import Touchable, { type TouchableProps } from '../Touchable/Touchable';
import { styles } from './ListRow.styles';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
    title: string;
    description?: string;
    icon?: IconName;
    /** The current value, drawn at the right. */
    value?: string;
    isDestructive?: boolean;
    /** Replaces the chevron; `null` removes it. */
    accessory?: ReactNode;
}

export default function ListRow({
    title,
    description,
    icon,
    value,
    isDestructive,
    accessory = <Icon name="chevron-forward" size={Sizes.smallIcon} />,
    style,
    ...touchableProps
}: ListRowProps) {
    return (
        <Touchable style={[styles.row, style]} {...touchableProps}>
            {icon && <Icon name={icon} color={isDestructive ? Colors.error : Colors.accent} />}
            <RowText title={title} description={description} tone={isDestructive ? 'error' : 'primary'} />
            {value !== undefined && (
                <AppText tone="secondary" style={styles.value}>
                    {value}
                </AppText>
            )}
            {accessory}
        </Touchable>
    );
}
