import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import { createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import type { Pillar, PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './DailyLuck.styles';

interface DailyLuckProps {
    pillar: Pillar;
    chart: PillarAnalysis;
}

export default function DailyLuck({ pillar, chart }: DailyLuckProps) {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    const dayStem = chart.pillars.day.stem;
    const readings = [
        { label: t('dailyLuck.stem'), concept: createTenGodConcept(dayStem, 'stem', pillar.stem, chart.gender) },
        { label: t('dailyLuck.branch'), concept: createTenGodConcept(dayStem, 'branch', pillar.branch, chart.gender) },
        { label: t('dailyLuck.lifeStage'), concept: createLifeStageConcept(dayStem, pillar.branch) },
    ];

    return (
        <View role="group" aria-label={getTermTitle('luck.daily', language)} style={styles.row}>
            <TermLabel concept={{ key: 'luck.daily' }} tone="secondary" style={styles.heading} />
            {readings.map(({ label, concept }) => (
                <View key={label} style={styles.column}>
                    <AppText variant="micro" tone="secondary" isDense style={styles.label}>
                        {label}
                    </AppText>
                    <TermLabel concept={concept} />
                </View>
            ))}
        </View>
    );
}
