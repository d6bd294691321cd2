import { BRANCHES, type Element, getBranchElement, getStemElement, type Pillar, STEMS } from '@/engine';
import type { GlossaryKey } from '@/types/glossary';
import type { Language, Script } from '@/types/settings';

export const CHARACTER_KINDS = ['stem', 'branch'] as const;

export type CharacterKind = (typeof CHARACTER_KINDS)[number];

const GLYPHS: Record<CharacterKind, Record<Script, string>> = {
    stem: { hanja: STEMS, hangul: '갑을병정무기경신임계' },
    branch: { hanja: BRANCHES, hangul: '자축인묘진사오미신유술해' },
};

const ROMANIZATIONS: Record<CharacterKind, string[]> = {
    stem: ['Gap', 'Eul', 'Byeong', 'Jeong', 'Mu', 'Gi', 'Gyeong', 'Sin', 'Im', 'Gye'],
    branch: ['Ja', 'Chuk', 'In', 'Myo', 'Jin', 'Sa', 'O', 'Mi', 'Sin', 'Yu', 'Sul', 'Hae'],
};

export function formatCharacter(kind: CharacterKind, index: number, script: Script): string {
    return GLYPHS[kind][script][index];
}

export function formatPillar(pillar: Pillar, script: Script): string {
    return formatCharacter('stem', pillar.stem, script) + formatCharacter('branch', pillar.branch, script);
}

/** The pillar as it is pronounced: "경진" or "Gyeong-Jin". Screen readers mispronounce hanja. */
export function formatPillarReading(pillar: Pillar, language: Language): string {
    return language === 'ko'
        ? formatPillar(pillar, 'hangul')
        : `${ROMANIZATIONS.stem[pillar.stem]}-${ROMANIZATIONS.branch[pillar.branch]}`;
}

export function getCharacterElement(kind: CharacterKind, index: number): Element {
    return kind === 'stem' ? getStemElement(index) : getBranchElement(index);
}

export function getCharacterKey(kind: CharacterKind, index: number): GlossaryKey {
    return `${kind}.${formatCharacter(kind, index, 'hanja')}`;
}
