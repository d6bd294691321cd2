import { PILLAR_POSITIONS, type PillarPosition } from '../types';
import type { ComparedPosition } from './compareCharts';
import type { Relation } from './relations/findRelations';

/** A character of a relation, with the pillars of one chart that supply it. */
interface CharacterSource {
    character: number;
    positions: PillarPosition[];
}

/** The relations between two charts that differ only in which pillars supply the characters. */
export interface ComparedRelationGroup {
    relations: Relation<ComparedPosition>[];
    first: CharacterSource[];
    second: CharacterSource[];
}

function getGroupKey({ term, characters, members }: Relation<ComparedPosition>): string {
    // A pair keeps its direction, so that its group shows which chart has which character.
    const direction = new Set(characters).size === 2 ? members[0].chart : '';
    return `${term}:${characters.join()}:${direction}`;
}

function listSources(relations: Relation<ComparedPosition>[], chart: ComparedPosition['chart']): CharacterSource[] {
    const members = relations
        .flatMap((relation) =>
            relation.members.map((member, index) => ({ ...member, character: relation.characters[index] })),
        )
        .filter((member) => member.chart === chart);
    return [...new Set(relations[0].characters)]
        .map((character) => ({
            character,
            positions: PILLAR_POSITIONS.filter((position) =>
                members.some((member) => member.position === position && member.character === character),
            ),
        }))
        .filter(({ positions }) => positions.length > 0);
}

/** Groups `relations` by table row. With repeated characters, eight pillars can form one triple in over a dozen ways. */
export function groupComparedRelations(relations: Relation<ComparedPosition>[]): ComparedRelationGroup[] {
    return [...new Set(relations.map(getGroupKey))].map((key) => {
        const group = relations.filter((relation) => getGroupKey(relation) === key);
        return { relations: group, first: listSources(group, 'first'), second: listSources(group, 'second') };
    });
}
