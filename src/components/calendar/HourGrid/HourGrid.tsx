import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import { formatMonthDay } from '@/content/calendarFormat';
import { formatTime } from '@/content/dateFormat';
import { type CivilDate, type ClockSettings, listHourlyLuck, type PillarAnalysis } from '@/engine';
import { useClockName } from '@/hooks/useClockName';
import HourCell from '../HourCell/HourCell';
import { styles } from './HourGrid.styles';

interface HourGridProps {
    date: CivilDate;
    clock: ClockSettings;
    chart?: PillarAnalysis;
    now: number;
}

/** A day's hour pillars, with the clock and the rat-hour rule that set their times. */
export default function HourGrid({ date, clock, chart, now }: HourGridProps) {
    const { t } = useTranslation('calendar');
    const clockName = useClockName(clock.timeZone);
    const hours = listHourlyLuck(date, clock);

    // A zone that moved across the date line skipped a whole date.
    if (hours.length === 0) {
        return <AppText tone="secondary">{t('clock.skippedDate', { clockName })}</AppText>;
    }

    const dayStart = hours[0].start;
    const clockText = clock.trueSolar ? t('clock.trueSolar', { clockName }) : clockName;
    const ratHourText = t(`ratHour.${clock.ratHourRule}`, {
        date: formatMonthDay(t, dayStart),
        time: formatTime(dayStart),
    });

    return (
        <View style={styles.container}>
            <View style={styles.header}>
                <TermLabel concept={{ key: chart ? 'luck.hourly' : 'pillar.hour' }} tone="secondary" />
                <TermButton
                    concept={{ key: clock.trueSolar ? 'time.trueSolarTime' : 'time.correctedTime' }}
                    aria-label={clockText}
                    style={styles.note}
                >
                    <AppText variant="caption" tone="secondary">
                        {clockText}
                    </AppText>
                </TermButton>
            </View>
            <View role="list" aria-label={t('hours')} style={styles.grid}>
                {hours.map((hour, index) => (
                    <HourCell
                        key={index}
                        hour={hour}
                        chart={chart}
                        isNow={now >= hour.startInstant && now < hour.endInstant}
                    />
                ))}
            </View>
            <TermButton concept={{ key: 'time.ratHour' }} aria-label={ratHourText} style={styles.note}>
                <AppText variant="caption" tone="secondary">
                    {ratHourText}
                </AppText>
            </TermButton>
        </View>
    );
}
