import { STEMS, type Branch, type Stem } from '../sexagenary';

/** The roles of hidden stems, in the order in which they govern a month. */
export const HIDDEN_STEM_ROLES = ['residual', 'middle', 'main'] as const;

/** 餘氣, 中氣 or 正氣. */
export type HiddenStemRole = (typeof HIDDEN_STEM_ROLES)[number];

/** A stem stored in a branch, and the number of days out of 30 for which it governs that branch's month. */
export interface HiddenStem {
    readonly stem: Stem;
    readonly role: HiddenStemRole;
    readonly days: number;
}

// 月律分野
const HIDDEN_STEM_TABLE: Record<string, Partial<Record<HiddenStemRole, [stem: string, days: number]>>> = {
    子: { residual: ['壬', 10], main: ['癸', 20] },
    丑: { residual: ['癸', 9], middle: ['辛', 3], main: ['己', 18] },
    寅: { residual: ['戊', 7], middle: ['丙', 7], main: ['甲', 16] },
    卯: { residual: ['甲', 10], main: ['乙', 20] },
    辰: { residual: ['乙', 9], middle: ['癸', 3], main: ['戊', 18] },
    巳: { residual: ['戊', 7], middle: ['庚', 7], main: ['丙', 16] },
    午: { residual: ['丙', 10], middle: ['己', 9], main: ['丁', 11] },
    未: { residual: ['丁', 9], middle: ['乙', 3], main: ['己', 18] },
    申: { residual: ['戊', 7], middle: ['壬', 7], main: ['庚', 16] },
    酉: { residual: ['庚', 10], main: ['辛', 20] },
    戌: { residual: ['辛', 9], middle: ['丁', 3], main: ['戊', 18] },
    亥: { residual: ['戊', 7], middle: ['甲', 7], main: ['壬', 16] },
};

const HIDDEN_STEMS: readonly HiddenStem[][] = Object.values(HIDDEN_STEM_TABLE).map((row) =>
    HIDDEN_STEM_ROLES.flatMap((role) => {
        const cell = row[role];
        return cell ? [{ stem: STEMS.indexOf(cell[0]), role, days: cell[1] }] : [];
    }),
);

/** A branch's row of the hidden stem table: two or three stems, with the main qi last. */
export function getHiddenStems(branch: Branch): readonly HiddenStem[] {
    return HIDDEN_STEMS[branch];
}

/** The main hidden stem of a branch, by which its ten god is judged. */
export function getMainQi(branch: Branch): Stem {
    const hiddenStems = HIDDEN_STEMS[branch];
    return hiddenStems[hiddenStems.length - 1].stem;
}
