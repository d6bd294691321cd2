import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Screen from '@/components/ui/Screen/Screen';

export default function RecoveryScreen({ retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();
    // An error in the first render would otherwise stay hidden behind the splash screen.
    useEffect(() => SplashScreen.hide(), []);

    return (
        <Screen>
            <EmptyState icon="alert-circle-outline" title={t('recovery.title')} message={t('recovery.message')}>
                <Button label={t('retry')} onPress={retry} />
            </EmptyState>
        </Screen>
    );
}
