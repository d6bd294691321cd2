import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import {
    createLifeStageConcept,
    createNapeumConcept,
    createTenGodConcept,
    createTwelveStarConcept,
} from '@/content/concepts';
import type { MajorLuck, Pillar, PillarAnalysis } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { styles } from './PeriodTable.styles';

const TILE_SIZE = 44;

const ROWS = [
    { name: 'stemTenGod', key: 'basics.tenGods' },
    { name: 'branchTenGod', key: 'basics.tenGods' },
    { name: 'lifeStage', key: 'basics.lifeStages' },
    { name: 'twelveStar', key: 'basics.twelveStars' },
    { name: 'napeum', key: 'basics.napeum' },
] as const;

interface PeriodTableProps {
    periods: MajorLuck[];
    currentPeriod: MajorLuck | null;
}

function createCellConcepts(chart: PillarAnalysis, pillar: Pillar) {
    const dayStem = chart.pillars.day.stem;
    return {
        stemTenGod: createTenGodConcept(dayStem, 'stem', pillar.stem, chart.gender),
        branchTenGod: createTenGodConcept(dayStem, 'branch', pillar.branch, chart.gender),
        lifeStage: createLifeStageConcept(dayStem, pillar.branch),
        twelveStar: createTwelveStarConcept(chart, pillar.branch),
        napeum: createNapeumConcept(pillar),
    };
}

export default function PeriodTable({ periods, currentPeriod }: PeriodTableProps) {
    const { t } = useTranslation('compare');
    const { chart } = useCurrentChart();
    const [firstConcepts, secondConcepts] = periods.map((period) => createCellConcepts(chart, period));
    const [firstHeading, secondHeading] = periods.map((period, index) => (
        <View key={index} style={styles.heading}>
            <View style={styles.tiles}>
                <TermTile kind="stem" index={period.stem} size={TILE_SIZE} />
                <TermTile kind="branch" index={period.branch} size={TILE_SIZE} />
            </View>
            <AppText variant="caption" isBold={period === currentPeriod} isDense style={styles.centered}>
                {t(period === currentPeriod ? 'luck.currentStartAge' : 'luck.startAge', { age: period.startAge })}
            </AppText>
        </View>
    ));

    return (
        <Card style={styles.table}>
            <View style={styles.headingRow}>
                {firstHeading}
                <View style={styles.rowLabel} />
                {secondHeading}
            </View>
            {ROWS.map(({ name, key }) => (
                <View key={name} role="group" aria-label={t(`rows.${name}`)} style={styles.row}>
                    <TermLabel concept={firstConcepts[name]} style={styles.cell} />
                    <TermButton concept={{ key }} aria-label={t(`rows.${name}`)} style={styles.rowLabel}>
                        <AppText variant="caption" tone="secondary" isDense style={styles.centered}>
                            {t(`rows.${name}`)}
                        </AppText>
                    </TermButton>
                    <TermLabel concept={secondConcepts[name]} style={styles.cell} />
                </View>
            ))}
        </Card>
    );
}
