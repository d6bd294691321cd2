import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { LuckSelectionContext, useLuckSelection } from '@/hooks/useLuckSelection';

interface FocusedLuckProviderProps {
    children: ReactNode;
}

/** Passes the luck selection to a tab only while it is focused, so a selection re-renders no hidden tab. */
export default function FocusedLuckProvider({ children }: FocusedLuckProviderProps) {
    const isFocused = useIsFocused();
    const { chart } = useCurrentChart();
    const selection = useLuckSelection();
    const [provided, setProvided] = useState({ chart, selection });
    // A selection is valid only for its own chart, so an edit reaches hidden tabs too.
    if (provided.chart !== chart || (isFocused && provided.selection !== selection)) {
        setProvided({ chart, selection });
    }

    return <LuckSelectionContext value={provided.selection}>{children}</LuckSelectionContext>;
}
