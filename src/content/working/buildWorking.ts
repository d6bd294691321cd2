import type { ConceptSubject } from '@/types/concept';
import type { WorkingBlock } from '@/types/working';
import { buildCorrectedTimeWorking } from './clockWorking';
import { buildNapeumWorking, buildVoidWorking } from './cycleWorking';
import { buildMajorLuckWorking } from './majorLuckWorking';
import { buildPillarWorking } from './pillarWorking';
import { buildRelationWorking } from './relationWorking';
import { buildLifeStageWorking, buildTwelveStarWorking } from './rowWorking';
import { buildStarWorking } from './starWorking';
import { buildHiddenStemsWorking, buildTenGodWorking } from './tenGodWorking';
import type { Wording } from './wording';

/** How the engine arrived at `subject`, as blocks for the Concept Sheet to draw. */
export function buildWorking(subject: ConceptSubject, wording: Wording): WorkingBlock[] {
    switch (subject.type) {
        case 'tenGod':
            return buildTenGodWorking(subject, wording);
        case 'hiddenStems':
            return buildHiddenStemsWorking(subject, wording);
        case 'lifeStage':
            return buildLifeStageWorking(subject, wording);
        case 'twelveStar':
            return buildTwelveStarWorking(subject, wording);
        case 'napeum':
            return buildNapeumWorking(subject, wording);
        case 'void':
            return buildVoidWorking(subject, wording);
        case 'relation':
            return buildRelationWorking(subject, wording);
        case 'star':
            return buildStarWorking(subject, wording);
        case 'pillar':
            return buildPillarWorking(subject, wording);
        case 'correctedTime':
            return buildCorrectedTimeWorking(subject, wording);
        case 'majorLuck':
            return buildMajorLuckWorking(subject, wording);
    }
}
