import { useTranslation } from 'react-i18next';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import LoadFailure from '../LoadFailure/LoadFailure';

interface PendingScreenProps {
    hasFailed: boolean;
}

/** Stands in for a screen whose saved data is being read, or could not be read. */
export default function PendingScreen({ hasFailed }: PendingScreenProps) {
    const { t } = useTranslation();
    const goBack = useGoBack();

    return (
        <Screen>
            <TopBar title={t(hasFailed ? 'tabs.charts' : 'loading')} onBack={goBack} />
            {hasFailed ? <LoadFailure /> : <LoadingState />}
        </Screen>
    );
}
