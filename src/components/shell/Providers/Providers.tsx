import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/appStore';
import LanguageProvider from '../LanguageProvider/LanguageProvider';
import { styles } from './Providers.styles';

interface ProvidersProps {
    services: Services;
    children: ReactNode;
}

export default function Providers({ services, children }: ProvidersProps) {
    const [store] = useState(() => createAppStore(services));

    return (
        <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <LanguageProvider>{children}</LanguageProvider>
                    </StoreProvider>
                </ServicesContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
