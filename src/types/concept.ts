import type {
    Birth,
    Branch,
    Gender,
    Pillar,
    PillarPosition,
    Relation,
    StarMatch,
    Stem,
    TwelveStarBasis,
} from '@/engine';
import type { GlossaryKey } from './glossary';

/** A glossary id in the `luck` category. */
export type LuckKind = 'major' | 'yearly' | 'monthly' | 'daily' | 'hourly';

/** Identifies a natal pillar, a luck pillar, or a pillar of one of two compared charts. */
export type PillarLabel = PillarPosition | LuckKind | { chartName: string; position: PillarPosition };

/** The inputs from which the Concept Sheet asks the engine for a term's working. */
export type ConceptSubject =
    | { type: 'tenGod'; dayStem: Stem; part: 'stem' | 'branch'; index: number; gender?: Gender }
    | { type: 'hiddenStems'; dayStem: Stem; branch: Branch; gender?: Gender }
    | { type: 'lifeStage'; stem: Stem; branch: Branch }
    | { type: 'twelveStar'; basis: TwelveStarBasis; basisBranch: Branch; branch: Branch }
    | { type: 'napeum'; pillar: Pillar }
    | { type: 'void'; dayPillar: Pillar; positions?: PillarPosition[] }
    | { type: 'relation'; relation: Relation<PillarLabel> }
    | { type: 'star'; match: StarMatch<PillarLabel> }
    | { type: 'pillar'; birth: Birth; position: PillarPosition }
    | { type: 'correctedTime'; birth: Birth }
    | { type: 'majorLuck'; birth: Birth };

/** What the Concept Sheet shows: a glossary entry and, with a `subject`, its working. */
export interface Concept {
    key: GlossaryKey;
    subject?: ConceptSubject;
}
