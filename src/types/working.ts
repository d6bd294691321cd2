import type { Concept } from './concept';

/** Stems and branches that are drawn together as one unit, such as a pillar. */
export type CharacterGroup = readonly { kind: 'stem' | 'branch'; index: number }[];

export interface FlowNode {
    /** Drawn as tiles, or as bold text when it is a string. */
    value: readonly CharacterGroup[] | string;
    caption: string;
    /** Indexes into `value` of the groups that the chart does not hold. */
    absentIndexes?: number[];
    /** The sign between the previous node and this one; defaults to `forward`. */
    connector?: 'forward' | 'backward' | 'plus' | 'equals';
    connectorLabel?: string;
}

export interface CalculationStep {
    label: string;
    value: string;
    detail?: string;
}

export interface SequenceCell {
    characters: CharacterGroup;
    caption?: string;
    isCurrent?: boolean;
    /** A term to show under the caption. */
    concept?: Concept;
}

/** One part of a derivation, already translated. */
export type WorkingBlock =
    | { type: 'flow'; nodes: FlowNode[] }
    | { type: 'steps'; steps: CalculationStep[] }
    | { type: 'sequence'; columnCount: number; cells: SequenceCell[] }
    | { type: 'text'; text: string };

export type RuleTableCell = readonly CharacterGroup[] | string;

export interface RuleTable {
    header: RuleTableCell[];
    rows: { cells: RuleTableCell[]; isCurrent: boolean }[];
    /** Relative column widths; a column without one has weight 1. */
    columnWeights: number[];
    /** Set on a matrix, whose cells are centred and small. */
    isMatrix?: boolean;
    currentColumnIndex?: number;
    note?: string;
}
