import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import type { ChartAction } from '@/hooks/useChartActions';
import type { ChartResult } from '@/hooks/useChartResults';
import { Colors, Sizes } from '@/Theme';
import type { ChartProfile } from '@/types/chartProfile';
import ChartSummary from '../ChartSummary/ChartSummary';
import RowButton from '@/components/ui/RowButton/RowButton';
import { styles } from './ChartRow.styles';

const SWIPE_ACTIONS = [
    { action: 'edit', icon: 'create-outline', color: Colors.text },
    { action: 'delete', icon: 'trash-outline', color: Colors.onAccent },
] as const;

interface ChartRowProps extends ChartResult {
    onAction: (action: ChartAction, profile: ChartProfile) => void;
    onOpenMenu: (profile: ChartProfile) => void;
    /** Called with the row when it is swiped and with `null` when it is pressed, so that the list closes any other. */
    onActivate: (row: SwipeableMethods | null) => void;
}

function ChartRow({ entry, noteExcerpt, onAction, onOpenMenu, onActivate }: ChartRowProps) {
    const { t } = useTranslation(['library', 'common']);
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The actions are mounted only when revealed, so that screen readers do not stop on covered buttons.
    const [isRevealed, setIsRevealed] = useState(false);
    const { profile } = entry;

    function handleSwipeStart() {
        setIsRevealed(true);
        onActivate(swipeableRef.current);
    }

    function handleAction(action: ChartAction) {
        onActivate(null);
        onAction(action, profile);
    }

    function handleOpenMenu() {
        onActivate(null);
        onOpenMenu(profile);
    }

    const renderActions = () => (
        <View style={styles.actions}>
            {isRevealed &&
                SWIPE_ACTIONS.map(({ action, icon, color }) => (
                    <RowButton
                        key={action}
                        onPress={() => handleAction(action)}
                        style={[styles.action, styles[action]]}
                    >
                        <Icon name={icon} color={color} />
                        <AppText isBold isDense style={{ color }}>
                            {t(`common:${action}`)}
                        </AppText>
                    </RowButton>
                ))}
        </View>
    );

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            renderRightActions={renderActions}
            overshootRight={false}
            onSwipeableOpenStartDrag={handleSwipeStart}
            onSwipeableClose={() => setIsRevealed(false)}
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
