import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { PILLAR_COLUMN_ORDER } from '@/Constants';
import { formatDate, formatTime } from '@/content/dateFormat';
import { type ClockSettings, computePillarsAt } from '@/engine';
import { useClockName } from '@/hooks/useClockName';
import { styles } from './MomentCard.styles';

const TILE_SIZE = 34;

interface MomentCardProps {
    clock: ClockSettings;
    now: number;
}

/** The four pillars of the current minute. */
export default function MomentCard({ clock, now }: MomentCardProps) {
    const { t } = useTranslation('calendar');
    const clockName = useClockName(clock.timeZone);
    const { pillars, localDateTime, correctedDateTime } = computePillarsAt(now, clock);
    const localTime = formatTime(localDateTime);
    const correctedTime = formatTime(correctedDateTime);

    return (
        <Card role="group" aria-label={t('moment.label')} style={styles.card}>
            <View style={styles.clock}>
                <AppText role="heading" variant="title" isDense>
                    {t('moment.title', { time: localTime })}
                </AppText>
                <AppText tone="secondary" isDense>
                    {formatDate(localDateTime)}
                </AppText>
                <AppText tone="secondary" isDense>
                    {clockName}
                </AppText>
                {correctedTime !== localTime && (
                    <AppText tone="secondary" isDense>
                        {t('moment.corrected', { time: correctedTime })}
                    </AppText>
                )}
            </View>
            {PILLAR_COLUMN_ORDER.map((position) => (
                <View key={position} style={styles.column}>
                    <TermLabel concept={{ key: `pillar.${position}` }} isShort variant="caption" tone="secondary" />
                    <TermTile kind="stem" index={pillars[position].stem} size={TILE_SIZE} />
                    <TermTile kind="branch" index={pillars[position].branch} size={TILE_SIZE} />
                </View>
            ))}
        </Card>
    );
}
