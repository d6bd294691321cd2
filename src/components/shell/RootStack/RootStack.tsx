import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import ConceptSheet from '@/components/concept/ConceptSheet/ConceptSheet';
import { Colors } from '@/Theme';
import DeferredNavigator from '../DeferredNavigator/DeferredNavigator';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: Colors.screen } };

// iOS 26 swipes back from anywhere on the screen by default, which would take the calendar's and compass's drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootStack() {
    useEffect(() => SplashScreen.hide(), []);

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <Stack screenOptions={SCREEN_OPTIONS} layout={(layoutProps) => <DeferredNavigator {...layoutProps} />} />
            <ConceptSheet />
        </ThemeProvider>
    );
}
