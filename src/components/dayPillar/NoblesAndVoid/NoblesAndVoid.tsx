import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import { createStarConcept, createVoidConcept } from '@/content/concepts';
import { analyseDayPillar, findNobles, type Pillar, type PillarAnalysis } from '@/engine';
import BranchTargets from '../BranchTargets/BranchTargets';

interface NoblesAndVoidProps {
    pillar: Pillar;
    chart?: PillarAnalysis;
}

export default function NoblesAndVoid({ pillar, chart }: NoblesAndVoidProps) {
    const { t } = useTranslation('dayPillar');
    const dayPillar = analyseDayPillar(pillar);
    const nobles = chart ? findNobles(chart.pillars) : dayPillar.nobles;

    return (
        <Card>
            {nobles.map(({ key, branches, positions }) => {
                const match = chart?.starMatches.find((candidate) => candidate.key === key);
                return (
                    <BranchTargets
                        key={key}
                        concept={match ? createStarConcept(match) : { key: `star.${key}` }}
                        branches={branches}
                        positions={positions}
                        emptyText={chart ? t('targets.notInChart') : t('targets.notInPillar')}
                    />
                );
            })}
            <BranchTargets
                concept={createVoidConcept(pillar, chart?.voidPositions)}
                branches={dayPillar.voidBranches}
                positions={chart?.voidPositions ?? []}
                emptyText={chart ? t('targets.notInChart') : t('targets.otherPillars')}
            />
        </Card>
    );
}
