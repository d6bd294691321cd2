import { memo, startTransition, useCallback, useRef, useState } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import { type ChartAction, useChartActions } from '@/hooks/useChartActions';
import type { ChartCriteria, ChartResult } from '@/hooks/useChartResults';
import type { ChartProfile } from '@/types/chartProfile';
import ChartMenu from '../ChartMenu/ChartMenu';
import ChartResultList from '../ChartResultList/ChartResultList';
import ChartRow from '../ChartRow/ChartRow';
import { styles as floatingButtonStyles } from '../FloatingButton/FloatingButton.styles';

interface ChartListProps {
    criteria: ChartCriteria;
}

/** The swipeable rows, with the menu and the confirmation that they open. */
function ChartList({ criteria }: ChartListProps) {
    const { runAction, dialogProps } = useChartActions();
    const [menuProfile, setMenuProfile] = useState<ChartProfile | null>(null);
    const swipedRow = useRef<SwipeableMethods>(null);

    const handleActivateRow = useCallback((row: SwipeableMethods | null) => {
        if (swipedRow.current !== row) {
            swipedRow.current?.close();
            swipedRow.current = row;
        }
    }, []);

    const handleOpenMenu = useCallback((profile: ChartProfile) => {
        // A transition renders the sheet in short tasks.
        startTransition(() => setMenuProfile(profile));
    }, []);

    const renderResult = useCallback(
        (result: ChartResult) => (
            <ChartRow {...result} onAction={runAction} onOpenMenu={handleOpenMenu} onActivate={handleActivateRow} />
        ),
        [runAction, handleOpenMenu, handleActivateRow],
    );

    function handleMenuHidden(profile: ChartProfile, action: ChartAction | null) {
        setMenuProfile(null);
        if (action) {
            runAction(action, profile);
        }
    }

    return (
        <>
            <ChartResultList
                criteria={criteria}
                contentStyle={floatingButtonStyles.clearance}
                renderResult={renderResult}
            />
            {menuProfile && (
                <ChartMenu profile={menuProfile} onHidden={(action) => handleMenuHidden(menuProfile, action)} />
            )}
            {dialogProps && <ConfirmDialog {...dialogProps} />}
        </>
    );
}

export default memo(ChartList);
