import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './Screen.styles';

interface ScreenProps {
    /** Set on tab screens, where the tab bar already covers the bottom inset. */
    hasTabBar?: boolean;
    children: ReactNode;
}

/** Keeps a screen inside the safe area and, on tablets, at a readable width. */
export default function Screen({ hasTabBar, children }: ScreenProps) {
    const insets = useSafeAreaInsets();
    const safeAreaPadding = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
    };

    return (
        <View style={[styles.screen, safeAreaPadding]}>
            <View style={styles.column}>{children}</View>
        </View>
    );
}
