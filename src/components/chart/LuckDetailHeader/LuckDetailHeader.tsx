import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { styles } from './LuckDetailHeader.styles';

interface LuckDetailHeaderProps {
    children: ReactNode;
}

/** The first cell of a row of `LuckDetails`. With large text it stacks its children, to leave room for the terms. */
export default function LuckDetailHeader({ children }: LuckDetailHeaderProps) {
    const hasLargeText = useDenseFontScale() > 1;

    return <View style={hasLargeText ? styles.stacked : styles.inline}>{children}</View>;
}
