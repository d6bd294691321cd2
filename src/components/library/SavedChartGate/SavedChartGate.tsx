import type { ReactNode } from 'react';
import NotFoundScreen from '@/components/shell/NotFoundScreen/NotFoundScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChartProfile } from '@/hooks/useChartProfile';
import type { ChartProfile } from '@/types/chartProfile';
import PendingScreen from '../PendingScreen/PendingScreen';

interface SavedChartGateProps {
    id: string;
    children: (profile: ChartProfile) => ReactNode;
}

/** Renders the screen of a saved chart, or else a whole loading, read error or not found screen. */
export default function SavedChartGate({ id, children }: SavedChartGateProps) {
    const profile = useChartProfile(id);
    // Once the chart is found, the end of loading must not re-render its screen.
    const status = useAppSelector((state) => (profile ? 'loaded' : state.charts.status));

    if (status !== 'loaded') {
        return <PendingScreen hasFailed={status === 'failed'} />;
    }
    return profile ? children(profile) : <NotFoundScreen subject="chart" />;
}
