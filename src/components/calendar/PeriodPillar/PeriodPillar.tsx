import { View } from 'react-native';
import PillarText from '@/components/terms/PillarText/PillarText';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import { formatPillarReading } from '@/content/characters';
import { createTenGodConcept } from '@/content/concepts';
import type { Pillar, PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './PeriodPillar.styles';

interface PeriodPillarProps {
    pillar: Pillar;
    chart?: PillarAnalysis;
}

/** A year's or month's pillar and, with a chart, its stem's ten god. */
export default function PeriodPillar({ pillar, chart }: PeriodPillarProps) {
    const language = useLanguage();

    return (
        <View style={chart && styles.withTenGod}>
            <View accessible role="img" aria-label={formatPillarReading(pillar, language)}>
                <PillarText pillar={pillar} />
            </View>
            {chart && (
                <TermLabel
                    concept={createTenGodConcept(chart.pillars.day.stem, 'stem', pillar.stem, chart.gender)}
                    variant="caption"
                    style={styles.tenGod}
                />
            )}
        </View>
    );
}
