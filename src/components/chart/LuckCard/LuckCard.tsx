import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Card from '@/components/ui/Card/Card';
import type { LuckItem } from '@/content/luckItems';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useLuckStrips } from '@/hooks/useLuckStrips';
import { useOpenLuckCalendar } from '@/hooks/useOpenLuckCalendar';
import LuckDetails from '../LuckDetails/LuckDetails';
import LuckHeading from '../LuckHeading/LuckHeading';
import LuckStart from '../LuckStart/LuckStart';
import LuckStrip from '../LuckStrip/LuckStrip';
import NowButton from '../NowButton/NowButton';
import RangeNotice from '../RangeNotice/RangeNotice';
import { styles } from './LuckCard.styles';

export default function LuckCard() {
    const { t } = useTranslation('chart');
    const { profile } = useCurrentChart();
    const openLuckCalendar = useOpenLuckCalendar();
    const { major, yearly, monthly, selectToday } = useLuckStrips();
    const selectMonth = monthly.onSelect;

    const handleSelectMonth = useCallback(
        (item: LuckItem) => {
            selectMonth(item);
            if (item.month?.jeol) {
                openLuckCalendar(item.month.jeol.localDateTime);
            }
        },
        [selectMonth, openLuckCalendar],
    );

    return (
        <Card style={styles.card}>
            <LuckHeading concept={{ key: 'luck.major', subject: { type: 'majorLuck', birth: profile } }}>
                <LuckStart />
            </LuckHeading>
            <LuckStrip {...major} />
            <LuckHeading concept={{ key: 'luck.yearly' }}>
                {selectToday && <NowButton onPress={selectToday} />}
            </LuckHeading>
            <LuckStrip {...yearly} />
            <LuckHeading concept={{ key: 'luck.monthly' }}>
                {monthly.items.every(({ month }) => month?.jeol) ? (
                    <AppText variant="caption" tone="secondary">
                        {t('luck.monthHint')}
                    </AppText>
                ) : (
                    <RangeNotice />
                )}
            </LuckHeading>
            <BelowFold>
                <LuckStrip {...monthly} onSelect={handleSelectMonth} />
                <LuckDetails />
            </BelowFold>
        </Card>
    );
}
