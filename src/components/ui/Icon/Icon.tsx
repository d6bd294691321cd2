import Ionicons from '@expo/vector-icons/Ionicons';
import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Decorative: the enclosing control or adjacent text carries the label. */
export default function Icon({ name, size = Sizes.icon, color = Colors.textSecondary }: IconProps) {
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
