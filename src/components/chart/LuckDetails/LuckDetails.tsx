import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { formatDateTime } from '@/content/dateFormat';
import { useSelectedLuck } from '@/hooks/useSelectedLuck';
import CellText from '../CellText/CellText';
import FactRow from '../FactRow/FactRow';
import LuckDetailHeader from '../LuckDetailHeader/LuckDetailHeader';
import LuckDetailRow from '../LuckDetailRow/LuckDetailRow';
import { styles } from './LuckDetails.styles';

const TERM_COLUMNS = ['stem', 'branch', 'lifeStage', 'twelveStar'] as const;

/** The terms of the selected periods. A luck cell is one control, so its terms are opened from here. */
export default memo(function LuckDetails() {
    const { t } = useTranslation('chart');
    const { columns, monthly } = useSelectedLuck();

    return (
        <View style={styles.panel}>
            <View style={styles.headings}>
                <LuckDetailHeader>
                    <AppText role="heading" variant="caption" isBold isDense>
                        {t('luck.selected')}
                    </AppText>
                </LuckDetailHeader>
                {TERM_COLUMNS.map((column) => (
                    <View key={column} style={styles.termColumn}>
                        <CellText tone="secondary">{t(`row.${column}`)}</CellText>
                    </View>
                ))}
            </View>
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
});
