import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermPillar from '@/components/terms/TermPillar/TermPillar';
import { createTenGodConcept } from '@/content/concepts';
import type { Pillar, PillarAnalysis } from '@/engine';
import { styles } from './PeriodPillar.styles';

interface PeriodPillarProps {
    pillar: Pillar;
    chart?: PillarAnalysis;
}

/** A year's or month's pillar and, with a chart, its stem's ten god. */
export default function PeriodPillar({ pillar, chart }: PeriodPillarProps) {
    return (
        <View style={chart && styles.withTenGod}>
            <TermPillar pillar={pillar} />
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
