import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '@/components/ui/Icon/Icon';
import type { ChartAction } from '@/hooks/useChartActions';
import type { ChartResult } from '@/hooks/useChartResults';
import { Sizes } from '@/Theme';
import type { ChartProfile } from '@/types/chartProfile';
import ChartSummary from '../ChartSummary/ChartSummary';
import RowButton from '@/components/ui/RowButton/RowButton';
import SwipeActions from '../SwipeActions/SwipeActions';
import { styles } from './ChartRow.styles';

interface ChartRowProps extends ChartResult {
    onAction: (action: ChartAction, profile: ChartProfile) => void;
    onOpenMenu: (profile: ChartProfile) => void;
    /** Called with the row when it is swiped and with `null` when it is pressed, so that the list closes any other. */
    onActivate: (row: SwipeableMethods | null) => void;
}

function ChartRow({ entry, noteExcerpt, onAction, onOpenMenu, onActivate }: ChartRowProps) {
    const { t } = useTranslation('library');
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [isRevealed, setIsRevealed] = useState(false);
    const { profile } = entry;

    // The list reuses a row for another chart, which must not inherit an open swipe.
    useEffect(() => onActivate(null), [onActivate, profile.id]);

    const handleAction = useCallback(
        (action: ChartAction) => {
            onActivate(null);
            onAction(action, profile);
        },
        [onAction, onActivate, profile],
    );

    function handleOpenMenu() {
        onActivate(null);
        onOpenMenu(profile);
    }

    // The swipeable rebuilds its gestures when a callback changes, so these do not depend on a closed row's chart.
    const handleRevealedAction = isRevealed ? handleAction : null;
    const renderActions = useCallback(() => <SwipeActions onAction={handleRevealedAction} />, [handleRevealedAction]);
    const handleSwipeClose = useCallback(() => setIsRevealed(false), []);
    const handleSwipeStart = useCallback(() => {
        setIsRevealed(true);
        onActivate(swipeableRef.current);
    }, [onActivate]);

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            renderRightActions={renderActions}
            overshootRight={false}
            onSwipeableOpenStartDrag={handleSwipeStart}
            onSwipeableClose={handleSwipeClose}
            containerStyle={styles.container}
            childrenContainerStyle={styles.card}
        >
            <RowButton onPress={() => handleAction('open')} onLongPress={handleOpenMenu} style={styles.summary}>
                <ChartSummary entry={entry} noteExcerpt={noteExcerpt} />
            </RowButton>
            <RowButton label={t('row.menu', { name: profile.name })} onPress={handleOpenMenu} style={styles.menu}>
                <Icon name="ellipsis-vertical" size={Sizes.smallIcon} />
            </RowButton>
        </ReanimatedSwipeable>
    );
}

export default memo(ChartRow);
