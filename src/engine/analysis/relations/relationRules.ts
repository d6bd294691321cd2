import { parseElement, type Element } from '../elements';
import { parseBranches, parseStems } from '../symbols';

/** One of the twelve kinds of relation; a glossary id in the `relation` category. */
export type RelationKind =
    | 'stemCombine'
    | 'stemControl'
    | 'threeWonders'
    | 'threeHarmony'
    | 'directional'
    | 'clash'
    | 'punishment'
    | 'break'
    | 'harm'
    | 'hiddenCombine'
    | 'nobleThreeHarmony'
    | 'sixHarmony';

/** A form of a kind that has its own name; a glossary id in the `relation` category. */
export type RelationVariant = 'stemClash' | 'halfHarmony' | 'triplePunishment' | 'mutualPunishment' | 'selfPunishment';

/** One row of a relation table. */
export interface RelationRule {
    readonly kind: RelationKind;
    /** The glossary id to show: the variant where the row has one, otherwise `kind`. */
    readonly term: RelationKind | RelationVariant;
    readonly part: 'stem' | 'branch';
    /** Stems or branches, as `part` says, in their customary order. In 天干剋 the first controls the second. */
    readonly characters: readonly number[];
    readonly resultElement: Element | null;
}

interface RelationTable {
    kind: RelationKind;
    variant?: RelationVariant;
    /** Space-separated rows, each `characters` or `characters→result element`. */
    rows: string;
}

const STEM_TABLES: RelationTable[] = [
    { kind: 'stemCombine', rows: '甲己→土 乙庚→金 丙辛→水 丁壬→木 戊癸→火' }, // 天干合
    { kind: 'stemControl', variant: 'stemClash', rows: '甲庚 乙辛 丙壬 丁癸' }, // 天干沖
    { kind: 'stemControl', rows: '甲戊 乙己 丙庚 丁辛 戊壬 己癸' }, // 天干剋
    { kind: 'threeWonders', rows: '甲戊庚 乙丙丁 辛壬癸' }, // 三奇
];

const BRANCH_TABLES: RelationTable[] = [
    { kind: 'threeHarmony', rows: '申子辰→水 亥卯未→木 寅午戌→火 巳酉丑→金' }, // 三合
    {
        kind: 'threeHarmony',
        variant: 'halfHarmony',
        rows: '申子→水 子辰→水 亥卯→木 卯未→木 寅午→火 午戌→火 巳酉→金 酉丑→金',
    }, // 半合
    { kind: 'directional', rows: '寅卯辰→木 巳午未→火 申酉戌→金 亥子丑→水' }, // 方合
    { kind: 'sixHarmony', rows: '子丑→土 寅亥→木 卯戌→火 辰酉→金 巳申→水 午未→火' }, // 六合
    { kind: 'clash', rows: '子午 丑未 寅申 卯酉 辰戌 巳亥' }, // 沖
    { kind: 'punishment', variant: 'triplePunishment', rows: '寅巳申 丑戌未' }, // 三刑
    { kind: 'punishment', rows: '寅巳 巳申 申寅 丑戌 戌未 未丑' }, // 刑
    { kind: 'punishment', variant: 'mutualPunishment', rows: '子卯' }, // 相刑
    { kind: 'punishment', variant: 'selfPunishment', rows: '辰辰 午午 酉酉 亥亥' }, // 自刑
    { kind: 'break', rows: '子酉 丑辰 寅亥 卯午 巳申 未戌' }, // 破
    { kind: 'harm', rows: '子未 丑午 寅巳 卯辰 申亥 酉戌' }, // 害
    { kind: 'hiddenCombine', rows: '丑寅 卯申 午亥 子戌 寅未' }, // 暗合
    { kind: 'nobleThreeHarmony', rows: '丑寅卯→木 辰巳午→火 未申酉→金 戌亥子→水' }, // 貴三合
];

function parseTable({ kind, variant, rows }: RelationTable, part: RelationRule['part']): RelationRule[] {
    return rows.split(' ').map((row) => {
        const [characters, element] = row.split('→');
        return {
            kind,
            term: variant ?? kind,
            part,
            characters: part === 'stem' ? parseStems(characters) : parseBranches(characters),
            resultElement: element ? parseElement(element) : null,
        };
    });
}

export const RELATION_RULES: readonly RelationRule[] = [
    ...STEM_TABLES.flatMap((table) => parseTable(table, 'stem')),
    ...BRANCH_TABLES.flatMap((table) => parseTable(table, 'branch')),
];

/** The whole table of a variant, or of a kind together with its variants. */
export function getRelationTable(term: RelationKind | RelationVariant): RelationRule[] {
    return RELATION_RULES.filter((rule) => rule.kind === term || rule.term === term);
}
