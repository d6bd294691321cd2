import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './Screen.styles';

interface ScreenProps {
    /** Set on tab screens, where the tab bar already covers the bottom inset. */
    hasTabBar?: boolean;
    /** Keeps search results above the keyboard. An edge-to-edge Android window does not resize for it. */
    hasSearch?: boolean;
    children: ReactNode;
}

/** Keeps a screen inside the safe area and, on tablets, at a readable width. */
export default function Screen({ hasTabBar, hasSearch, children }: ScreenProps) {
    const insets = useSafeAreaInsets();
    const safeAreaPadding = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
    };

    return (
        <View style={[styles.screen, safeAreaPadding]}>
            {hasSearch ? (
                <KeyboardAvoidingView behavior="padding" style={styles.column}>
                    {children}
                </KeyboardAvoidingView>
            ) : (
                <View style={styles.column}>{children}</View>
            )}
        </View>
    );
}
