import type { TFunction } from 'i18next';
import { NOTE_LENGTH } from '@/types/chartNote';
import { GROUP_LENGTH, NAME_LENGTH } from '@/types/chartProfile';
import type { RowProblem } from './validateRows';

const LENGTH_LIMITS = {
    maxNameLength: NAME_LENGTH.max,
    maxGroupLength: GROUP_LENGTH.max,
    maxNoteLength: NOTE_LENGTH.max,
};

/** Names the field as the file spells it, followed by the reason. */
export function describeProblem(t: TFunction<'backup'>, problem: RowProblem): string {
    switch (problem.type) {
        case 'notObject':
            return t('problems.notObject');
        case 'birth':
            return `${problem.inputError.field}: ${t(`problems.birth.${problem.inputError.code}`, { ...problem.inputError.params })}`;
        case 'invalid':
            return `${problem.field}: ${t(`problems.invalid.${problem.field}`, LENGTH_LIMITS)}`;
        default:
            return `${problem.field}: ${t(`problems.${problem.type}`)}`;
    }
}
