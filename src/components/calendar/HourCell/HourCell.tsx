import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermPillar from '@/components/terms/TermPillar/TermPillar';
import AppText from '@/components/ui/AppText/AppText';
import { formatPillarReading } from '@/content/characters';
import { createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { formatTime } from '@/content/dateFormat';
import type { HourlyLuck, PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { styles as dayCellStyles } from '../DayCell/DayCell.styles';
import { styles } from './HourCell.styles';

const PILLAR_FONT_SIZE = 17;

interface HourCellProps {
    hour: HourlyLuck;
    chart?: PillarAnalysis;
    isNow: boolean;
}

export default function HourCell({ hour, chart, isNow }: HourCellProps) {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    const timeRange = `${formatTime(hour.start)}–${formatTime(hour.end)}`;
    const labelParts = [
        timeRange,
        isNow && t('now'),
        formatPillarReading(hour, language),
        hour.lateNight && t('lateNight'),
    ];

    return (
        <View role="listitem" style={styles.cell}>
            <AppText
                aria-label={labelParts.filter(Boolean).join(', ')}
                role="img"
                variant="micro"
                tone="secondary"
                isDense
                style={isNow && [dayCellStyles.today, styles.now]}
            >
                {timeRange}
            </AppText>
            <TermPillar pillar={hour} fontSize={PILLAR_FONT_SIZE} />
            {hour.lateNight && (
                <AppText aria-hidden variant="micro" tone="secondary" isDense>
                    {t('lateNight')}
                </AppText>
            )}
            {chart && (
                <>
                    <TermLabel
                        concept={createTenGodConcept(chart.pillars.day.stem, 'stem', hour.stem, chart.gender)}
                        variant="caption"
                        style={styles.tenGod}
                    />
                    <TermLabel
                        concept={createLifeStageConcept(chart.pillars.day.stem, hour.branch)}
                        variant="caption"
                        tone="secondary"
                        isShort
                        style={styles.lifeStage}
                    />
                </>
            )}
        </View>
    );
}
