import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatShortMonth } from '@/content/luckItems';
import { useLuckStrips } from '@/hooks/useLuckStrips';
import { useOpenLuckCalendar } from '@/hooks/useOpenLuckCalendar';
import { useSelectedLuck } from '@/hooks/useSelectedLuck';
import { Colors, FontSizes } from '@/Theme';
import LuckStrip from '../LuckStrip/LuckStrip';
import NowButton from '../NowButton/NowButton';
import RangeNotice from '../RangeNotice/RangeNotice';
import RowHeading from '../RowHeading/RowHeading';
import { styles } from './LuckDock.styles';

/** Compact strips pinned under the scrolling chart, so they stay in reach while its relation lines change. */
export default function LuckDock() {
    const { t } = useTranslation('chart');
    const openLuckCalendar = useOpenLuckCalendar();
    const { major, yearly, monthly, selectToday } = useLuckStrips();
    const monthStart = useSelectedLuck().monthly.jeol?.localDateTime;

    return (
        <View style={styles.dock}>
            {[major, yearly, monthly].map((strip) => (
                <View key={strip.kind} style={styles.row}>
                    <RowHeading label={strip.kind} />
                    <LuckStrip {...strip} isCompact />
                </View>
            ))}
            <View style={[styles.row, styles.footer]}>
                {monthStart ? (
                    <Touchable
                        role="link"
                        onPress={() => openLuckCalendar(monthStart)}
                        style={[styles.row, styles.link]}
                    >
                        <AppText tone="accent" isBold isDense>
                            {t('luck.openCalendar', {
                                year: monthStart.year,
                                monthName: formatShortMonth(t, monthStart.month),
                            })}
                        </AppText>
                        <Icon name="chevron-forward" size={FontSizes.subtitle} color={Colors.accent} />
                    </Touchable>
                ) : (
                    <RangeNotice />
                )}
                {selectToday && <NowButton onPress={selectToday} />}
            </View>
        </View>
    );
}
