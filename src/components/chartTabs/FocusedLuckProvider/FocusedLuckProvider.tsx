import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { LuckSelectionContext, useLuckSelection } from '@/hooks/useLuckSelection';

interface FocusedLuckProviderProps {
    children: ReactNode;
}

/** Passes the luck selection to the focused tab in a background render, and re-renders no hidden tab for it. */
export default function FocusedLuckProvider({ children }: FocusedLuckProviderProps) {
    const isFocused = useIsFocused();
    const { chart } = useCurrentChart();
    const selection = useLuckSelection();
    const [provided, setProvided] = useState({ chart, selection });
    // A selection is valid only for its own chart, so an edit reaches hidden tabs too.
    if (provided.chart !== chart || (isFocused && provided.selection !== selection)) {
        setProvided({ chart, selection });
    }
    const deferred = useDeferredValue(provided);
    const rendered = deferred.chart === chart ? deferred : provided;

    return <LuckSelectionContext value={rendered.selection}>{children}</LuckSelectionContext>;
}
