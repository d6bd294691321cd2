import {
    BRANCHES,
    type CompassMarker,
    type Element,
    floorMod,
    getBranchElement,
    getStemElement,
    MOUNTAIN_DEGREES,
    STEMS,
    TRIGRAMS,
} from '@/engine';
import type { GlossaryKey } from '@/types/glossary';
import type { Script } from '@/types/settings';
import { formatCharacter } from './characters';

const TRIGRAM_HANGUL = '감간진손이곤태건';

/** A stem, branch or trigram that names a direction. */
interface DirectionCharacter extends Record<Script, string> {
    key: GlossaryKey;
    /** `null` for a trigram. */
    element: Element | null;
}

export function getDirectionCharacter(hanja: string): DirectionCharacter {
    const stem = STEMS.indexOf(hanja);
    if (stem !== -1) {
        return {
            key: `stem.${hanja}`,
            hanja,
            hangul: formatCharacter('stem', stem, 'hangul'),
            element: getStemElement(stem),
        };
    }
    const branch = BRANCHES.indexOf(hanja);
    if (branch !== -1) {
        return {
            key: `branch.${hanja}`,
            hanja,
            hangul: formatCharacter('branch', branch, 'hangul'),
            element: getBranchElement(branch),
        };
    }
    return { key: `trigram.${hanja}`, hanja, hangul: TRIGRAM_HANGUL[TRIGRAMS.indexOf(hanja)], element: null };
}

export function formatDirection(hanja: string, script: Script): string {
    return [...hanja].map((character) => getDirectionCharacter(character)[script]).join('');
}

/** "180°" for one mountain, "322.5–37.5°" for a wider arc, or `null` in the hub. */
export function formatBearing({ bearing, arcDegrees }: CompassMarker): string | null {
    if (bearing === null) {
        return null;
    }
    if (arcDegrees === MOUNTAIN_DEGREES) {
        return `${bearing}°`;
    }
    return `${floorMod(bearing - arcDegrees / 2, 360)}–${floorMod(bearing + arcDegrees / 2, 360)}°`;
}
