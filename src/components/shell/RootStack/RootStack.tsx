import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import ConceptSheet from '@/components/concept/ConceptSheet/ConceptSheet';
import { Colors } from '@/Theme';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: Colors.screen } };

export default function RootStack() {
    useEffect(() => SplashScreen.hide(), []);

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <Stack screenOptions={{ headerShown: false }} />
            <ConceptSheet />
        </ThemeProvider>
    );
}
