import type { Branch, ChartSymbol, Pillar, RelationRule, Stem } from '@/engine';
import type { Language, Script } from '@/types/settings';
import type { CharacterGroup } from '@/types/working';
import { formatCharacter, getCharacterKey } from './characters';
import { getTermShortTitle } from './glossary';

export function createStemGroup(stem: Stem): CharacterGroup {
    return [{ kind: 'stem', index: stem }];
}

export function createBranchGroup(branch: Branch): CharacterGroup {
    return [{ kind: 'branch', index: branch }];
}

export function createPillarGroup({ stem, branch }: Pillar): CharacterGroup {
    return [...createStemGroup(stem), ...createBranchGroup(branch)];
}

export function createRelationGroup({ part, characters }: RelationRule): CharacterGroup {
    return characters.map((index) => ({ kind: part, index }));
}

export function createSymbolGroup(symbol: ChartSymbol): CharacterGroup {
    switch (symbol.part) {
        case 'stem':
            return createStemGroup(symbol.stem);
        case 'branch':
            return createBranchGroup(symbol.branch);
        case 'pillar':
            return createPillarGroup(symbol);
    }
}

function joinGroups(groups: readonly CharacterGroup[], script: Script): string {
    return groups
        .map((group) => group.map(({ kind, index }) => formatCharacter(kind, index, script)).join(''))
        .join('·');
}

/** For running text. Hangul is followed by its hanja, since a bare 사 or 오 reads as an ordinary syllable. */
export function formatGroups(groups: readonly CharacterGroup[], script: Script): string {
    const hanja = joinGroups(groups, 'hanja');
    return script === 'hanja' ? hanja : `${joinGroups(groups, 'hangul')}(${hanja})`;
}

/** For screen readers: text as it is, and characters as they are pronounced. */
export function describeValue(value: readonly CharacterGroup[] | string, language: Language): string {
    if (typeof value === 'string') {
        return value;
    }
    return value
        .map((group) =>
            group.map(({ kind, index }) => getTermShortTitle(getCharacterKey(kind, index), language)).join(' '),
        )
        .join(', ');
}
