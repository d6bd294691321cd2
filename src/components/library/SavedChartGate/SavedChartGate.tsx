import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import NotFoundScreen from '@/components/shell/NotFoundScreen/NotFoundScreen';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChartProfile } from '@/hooks/useChartProfile';
import { useGoBack } from '@/hooks/useGoBack';
import type { ChartProfile } from '@/types/chartProfile';
import LoadFailure from '../LoadFailure/LoadFailure';

interface SavedChartGateProps {
    id: string;
    children: (profile: ChartProfile) => ReactNode;
}

/** Renders the screen of a saved chart, or else a whole loading, read error or not found screen. */
export default function SavedChartGate({ id, children }: SavedChartGateProps) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const profile = useChartProfile(id);
    const status = useAppSelector((state) => (profile ? 'loaded' : state.charts.status));

    if (profile) {
        return children(profile);
    }
    if (status === 'loaded') {
        return <NotFoundScreen subject="chart" />;
    }
    if (status === 'failed') {
        return (
            <Screen>
                <TopBar title={t('tabs.charts')} onBack={goBack} />
                <LoadFailure />
            </Screen>
        );
    }
    return (
        <Screen>
            <LoadingState />
        </Screen>
    );
}
