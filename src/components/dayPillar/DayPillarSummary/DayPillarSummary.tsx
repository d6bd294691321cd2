import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { formatPillarReading } from '@/content/characters';
import {
    createLifeStageConcept,
    createNapeumConcept,
    createTenGodConcept,
    createTwelveStarConcept,
} from '@/content/concepts';
import { analyseDayPillar, type Pillar, type PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { Concept } from '@/types/concept';
import type { GlossaryKey } from '@/types/glossary';
import { styles } from './DayPillarSummary.styles';

const TILE_SIZE = 56;

interface DayPillarSummaryProps {
    pillar: Pillar;
    chart?: PillarAnalysis;
    imageText: string;
}

function createDayBasisStarConcept(pillar: Pillar): Concept {
    return {
        key: `twelveStar.${analyseDayPillar(pillar).dayBasisTwelveStar}`,
        subject: { type: 'twelveStar', basis: 'day', basisBranch: pillar.branch, branch: pillar.branch },
    };
}

export default function DayPillarSummary({ pillar, chart, imageText }: DayPillarSummaryProps) {
    const { t } = useTranslation('dayPillar');
    const language = useLanguage();
    const { stem, branch } = pillar;
    const facts: { labelKey: GlossaryKey; concept: Concept }[] = [
        { labelKey: 'basics.tenGods', concept: createTenGodConcept(stem, 'branch', branch, chart?.gender) },
        { labelKey: 'basics.lifeStages', concept: createLifeStageConcept(stem, branch) },
        { labelKey: 'basics.napeum', concept: createNapeumConcept(pillar) },
        {
            labelKey: 'basics.twelveStars',
            concept: chart ? createTwelveStarConcept(chart, branch) : createDayBasisStarConcept(pillar),
        },
    ];

    return (
        <Card>
            <View style={styles.header}>
                <View style={styles.tiles}>
                    <TermTile kind="stem" index={stem} size={TILE_SIZE} />
                    <TermTile kind="branch" index={branch} size={TILE_SIZE} />
                </View>
                <View style={styles.description}>
                    <TermHeading
                        concept={{ key: 'pillar.day' }}
                        label={t('name', { pillar: formatPillarReading(pillar, language) })}
                    />
                    <AppText variant="reading">{imageText}</AppText>
                </View>
            </View>
            <View style={styles.facts}>
                {facts.map(({ labelKey, concept }) => (
                    <View key={labelKey} style={styles.fact}>
                        <TermLabel concept={{ key: labelKey }} tone="secondary" />
                        <TermChip concept={concept} />
                    </View>
                ))}
                <AppText variant="caption" tone="secondary">
                    {t(`twelveStarBasis.${chart?.twelveStarBasis ?? 'day'}`)}
                </AppText>
            </View>
        </Card>
    );
}
