import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { useAppDispatch } from '@/hooks/useAppStore';
import { resetConcept } from '@/store/conceptSlice';

/** The root error boundary's screen. It navigates home, because `retry` would reopen a link that failed. */
export default function RecoveryScreen() {
    const { t } = useTranslation();
    const router = useRouter();
    const dispatch = useAppDispatch();

    // The Concept Sheet is drawn over every screen, so a term that failed would fail again on the way home.
    useEffect(() => {
        dispatch(resetConcept());
    }, [dispatch]);

    return (
        <Screen>
            <ScrollBody>
                <EmptyState icon="alert-circle-outline" title={t('recovery.title')} message={t('recovery.message')}>
                    <Button label={t('notFound.goHome')} onPress={() => router.replace('/')} />
                </EmptyState>
            </ScrollBody>
        </Screen>
    );
}
