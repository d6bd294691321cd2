import type { PillarPosition } from '../../types';
import type { LabelledPillar } from '../positions';
import { RELATION_RULES, type RelationRule } from './relationRules';

/** A table row that some pillars satisfy: the pillar labelled `members[i]` holds `characters[i]`. */
export interface Relation<Label = PillarPosition> extends RelationRule {
    readonly members: Label[];
}

/** Rules keyed by the bit mask of their characters, so that a lookup ignores the order of the pillars. */
type RuleIndex = Map<number, RelationRule[]>;

function indexRules(part: RelationRule['part'], memberCount: number): RuleIndex {
    const index: RuleIndex = new Map();
    for (const rule of RELATION_RULES) {
        if (rule.part === part && rule.characters.length === memberCount) {
            const mask = rule.characters.reduce((bits, character) => bits | (1 << character), 0);
            index.set(mask, [...(index.get(mask) ?? []), rule]);
        }
    }
    return index;
}

const STEM_PAIRS = indexRules('stem', 2);
const STEM_TRIPLES = indexRules('stem', 3);
const BRANCH_PAIRS = indexRules('branch', 2);
const BRANCH_TRIPLES = indexRules('branch', 3);
const TERM_ORDER = Object.fromEntries(RELATION_RULES.map((rule, index) => [rule.term, index]));

function createRelation<Label>(rule: RelationRule, members: Label[]): Relation<Label> {
    const { kind, term, part, characters, resultElement } = rule;
    return { kind, term, part, characters, resultElement, members };
}

function findThreeWonders<Label>(pillars: readonly LabelledPillar<Label>[]): Relation<Label>[] {
    const relations: Relation<Label>[] = [];
    for (let start = 0; start + 3 <= pillars.length; start++) {
        const triple = pillars.slice(start, start + 3);
        const mask = triple.reduce((bits, { pillar }) => bits | (1 << pillar.stem), 0);
        STEM_TRIPLES.get(mask)?.forEach((rule) => {
            if (triple.every(({ pillar }, index) => pillar.stem === rule.characters[index])) {
                const members = triple.map(({ label }) => label);
                relations.push(createRelation(rule, members));
            }
        });
    }
    return relations;
}

function findBranchTriples<Label>(pillars: readonly LabelledPillar<Label>[]): Relation<Label>[] {
    const relations: Relation<Label>[] = [];
    const bits = pillars.map(({ pillar }) => 1 << pillar.branch);
    for (let i = 0; i < pillars.length; i++) {
        for (let j = i + 1; j < pillars.length; j++) {
            for (let k = j + 1; k < pillars.length; k++) {
                BRANCH_TRIPLES.get(bits[i] | bits[j] | bits[k])?.forEach((rule) => {
                    const members: Label[] = [];
                    for (const { label, pillar } of [pillars[i], pillars[j], pillars[k]]) {
                        members[rule.characters.indexOf(pillar.branch)] = label;
                    }
                    relations.push(createRelation(rule, members));
                });
            }
        }
    }
    return relations;
}

function findPairs<Label>(pillars: readonly LabelledPillar<Label>[]): Relation<Label>[] {
    const relations: Relation<Label>[] = [];
    for (let i = 0; i < pillars.length; i++) {
        for (let j = i + 1; j < pillars.length; j++) {
            const first = pillars[i];
            const second = pillars[j];
            const addRelation = (rule: RelationRule) => {
                const isInTableOrder = first.pillar[rule.part] === rule.characters[0];
                const members = isInTableOrder ? [first.label, second.label] : [second.label, first.label];
                relations.push(createRelation(rule, members));
            };
            STEM_PAIRS.get((1 << first.pillar.stem) | (1 << second.pillar.stem))?.forEach(addRelation);
            BRANCH_PAIRS.get((1 << first.pillar.branch) | (1 << second.pillar.branch))?.forEach(addRelation);
        }
    }
    return relations;
}

function containsPair<Label>(triple: Relation<Label>, pair: Relation<Label>): boolean {
    return triple.kind === pair.kind && pair.members.every((member) => triple.members.includes(member));
}

/** Every relation among `pillars`, stems first, in table order. Only the three wonders depend on list order. */
export function findRelations<Label>(pillars: readonly LabelledPillar<Label>[]): Relation<Label>[] {
    const triples = findBranchTriples(pillars);
    return findPairs(pillars)
        .filter((pair) => !triples.some((triple) => containsPair(triple, pair)))
        .concat(triples, findThreeWonders(pillars))
        .sort((first, second) => TERM_ORDER[first.term] - TERM_ORDER[second.term]);
}

/** The relations that have members in both lists. Labels must be unique across the two. */
export function findRelationsBetween<FirstLabel, SecondLabel>(
    firstPillars: readonly LabelledPillar<FirstLabel>[],
    secondPillars: readonly LabelledPillar<SecondLabel>[],
): Relation<FirstLabel | SecondLabel>[] {
    return findRelations<FirstLabel | SecondLabel>([...firstPillars, ...secondPillars]).filter(
        ({ kind, members }) =>
            // The three wonders need consecutive pillars, and pillars of different lists are not consecutive.
            kind !== 'threeWonders' &&
            firstPillars.some(({ label }) => members.includes(label)) &&
            secondPillars.some(({ label }) => members.includes(label)),
    );
}
