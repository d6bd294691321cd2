import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { formatDateTime } from '@/content/dateFormat';
import { useSelectedLuck } from '@/hooks/useSelectedLuck';
import FactRow from '../FactRow/FactRow';
import LuckDetailRow from '../LuckDetailRow/LuckDetailRow';
import { styles } from './LuckDetails.styles';

/** The terms of the selected periods. A luck cell is one control, so its terms are opened from here. */
export default function LuckDetails() {
    const { t } = useTranslation('chart');
    const { columns, monthly } = useSelectedLuck();

    return (
        <View style={styles.panel}>
            <AppText role="heading" isBold>
                {t('luck.selected')}
            </AppText>
            {columns.map((column) => (
                <LuckDetailRow key={column.label} {...column} />
            ))}
            {monthly.jeol && (
                <FactRow
                    concept={{ key: `solarTerm.${monthly.jeol.id}` }}
                    value={t('luck.monthlyCell', { date: formatDateTime(monthly.jeol.localDateTime) })}
                />
            )}
        </View>
    );
}
