import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import { formatMonthDay } from '@/content/calendarFormat';
import { formatTime } from '@/content/dateFormat';
import { getTermTitle } from '@/content/glossary';
import { type CalendarMonth, getSexagenaryIndex, type PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import PeriodPillar from '../PeriodPillar/PeriodPillar';
import { styles } from './MonthPillars.styles';

const ROWS = [
    { position: 'year', luckKey: 'luck.yearly' },
    { position: 'month', luckKey: 'luck.monthly' },
] as const;

interface MonthPillarsProps {
    calendarMonth: CalendarMonth;
    chart?: PillarAnalysis;
}

/** The year and month pillars on both sides of the month's jeol. */
export default memo(function MonthPillars({
    calendarMonth: { jeol, beforeJeol, afterJeol },
    chart,
}: MonthPillarsProps) {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    const jeolKey = `solarTerm.${jeol.id}` as const;
    const jeolText = t('jeol', {
        term: getTermTitle(jeolKey, language),
        date: formatMonthDay(t, jeol.localDateTime),
        time: formatTime(jeol.localDateTime),
    });

    return (
        <View style={styles.panel}>
            {ROWS.map(({ position, luckKey }) => {
                const termKey = chart ? luckKey : (`pillar.${position}` as const);
                const hasChange = getSexagenaryIndex(beforeJeol[position]) !== getSexagenaryIndex(afterJeol[position]);
                return (
                    <View key={position} role="group" aria-label={getTermTitle(termKey, language)} style={styles.row}>
                        <TermLabel concept={{ key: termKey }} variant="caption" tone="secondary" style={styles.label} />
                        <PeriodPillar pillar={beforeJeol[position]} chart={chart} />
                        {hasChange && <Icon name="arrow-forward" size={FontSizes.body} />}
                        {hasChange && <PeriodPillar pillar={afterJeol[position]} chart={chart} />}
                    </View>
                );
            })}
            <TermButton concept={{ key: jeolKey }} aria-label={jeolText} style={styles.jeol}>
                <AppText variant="caption" tone="secondary">
                    {jeolText}
                </AppText>
            </TermButton>
        </View>
    );
});
