import { type ChartSymbol, getStarRule, type StarKey, type StarMatch } from '@/engine';
import type { RuleTable } from '@/types/working';
import { createSymbolGroup } from '../characterGroups';
import { getTermShortTitle } from '../glossary';
import { formatPillarPart, type Wording } from '../working/wording';

export function buildStarTable(key: StarKey, match: StarMatch<unknown> | undefined, wording: Wording): RuleTable {
    const { t, language } = wording;
    const { form, basis, positions, minCount, rows } = getStarRule(key);
    const pillars = positions.map((position) => getTermShortTitle(`pillar.${position}`, language).toLowerCase());
    const note = t('table.searchedPillars', { pillars: pillars.join(', ') });

    if (basis) {
        return {
            header: [formatPillarPart(basis.position, basis.part, wording), t('star.looksFor')],
            rows: rows.map(({ basisValue, targets }) => ({
                cells: [basisValue ? [createSymbolGroup(basisValue)] : [], targets.map(createSymbolGroup)],
                isCurrent: basisValue?.hanja === match?.basis?.symbol.hanja,
            })),
            columnWeights: [1, 2],
            note,
        };
    }

    const isMatched = (target: ChartSymbol) => match?.targets.some(({ hanja }) => hanja === target.hanja);
    const setHeader = minCount > 1 ? t('table.atLeast', { minCount }) : t('table.anyOf');
    return {
        header: [form === 'combo' ? t('table.allOfRow') : setHeader],
        rows: rows.map(({ targets }) => ({
            cells: [targets.map(createSymbolGroup)],
            isCurrent: form === 'combo' && targets.every(isMatched),
        })),
        columnWeights: [1],
        note,
    };
}
