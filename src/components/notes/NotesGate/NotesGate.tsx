import type { ReactNode } from 'react';
import PendingScreen from '@/components/library/PendingScreen/PendingScreen';
import SavedChartGate from '@/components/library/SavedChartGate/SavedChartGate';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChartNotes } from '@/hooks/useChartNotes';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';

interface NotesGateProps {
    chartId: string;
    children: (profile: ChartProfile, notes: ChartNote[]) => ReactNode;
}

/** A `SavedChartGate` that also waits for the notes. */
export default function NotesGate({ chartId, children }: NotesGateProps) {
    const status = useAppSelector((state) => state.notes.status);
    const notes = useChartNotes(chartId);

    if (status !== 'loaded') {
        return <PendingScreen hasFailed={status === 'failed'} />;
    }
    return <SavedChartGate id={chartId}>{(profile) => children(profile, notes)}</SavedChartGate>;
}
