import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import Providers from '@/components/shell/Providers/Providers';
import type { Services } from '@/services/Services';
import { FontFamilies } from '@/Theme';

const FONT_FILES = {
    [FontFamilies.regular]: require('@assets/fonts/Pretendard-Regular.otf'),
    [FontFamilies.bold]: require('@assets/fonts/Pretendard-Bold.otf'),
    [FontFamilies.hanja]: require('@assets/fonts/NotoSerifKR-Hanja.ttf'),
};

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface RootProps {
    services: Services;
}

export default function Root({ services }: RootProps) {
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const areFontsSettled = areFontsLoaded || fontError !== null;

    return <Providers services={services}>{areFontsSettled && <ExpoRoot context={routeContext} />}</Providers>;
}
