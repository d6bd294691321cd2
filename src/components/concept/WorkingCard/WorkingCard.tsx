import { usePathname } from 'expo-router';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { buildWorking } from '@/content/working/buildWorking';
import { useWording } from '@/hooks/useWording';
import type { ConceptSubject } from '@/types/concept';
import type { WorkingBlock } from '@/types/working';
import CalculationSteps from '../CalculationSteps/CalculationSteps';
import CharacterSequence from '../CharacterSequence/CharacterSequence';
import FlowDiagram from '../FlowDiagram/FlowDiagram';

interface WorkingCardProps {
    subject: ConceptSubject;
}

function renderBlock(block: WorkingBlock, index: number) {
    switch (block.type) {
        case 'flow':
            return <FlowDiagram key={index} nodes={block.nodes} />;
        case 'steps':
            return <CalculationSteps key={index} steps={block.steps} />;
        case 'sequence':
            return <CharacterSequence key={index} cells={block.cells} columnCount={block.columnCount} />;
        case 'text':
            return <AppText key={index}>{block.text}</AppText>;
    }
}

export default function WorkingCard({ subject }: WorkingCardProps) {
    const wording = useWording();
    const isDayPillarPage = usePathname().startsWith('/day-pillar/');

    return (
        <Card title={wording.t(isDayPillarPage ? 'forThisPillar' : 'inThisChart')}>
            {buildWorking(subject, wording).map(renderBlock)}
        </Card>
    );
}
