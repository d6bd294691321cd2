import type { GlossaryCategory, GlossaryEntry, GlossaryKey } from '@/types/glossary';
import type { Language } from '@/types/settings';

// `require` inside a function defers each file's evaluation until its category is first read.
const CATEGORY_LOADERS: Record<GlossaryCategory, () => GlossaryEntry[]> = {
    basics: () => require('@assets/data/glossary/basics.json'),
    pillar: () => require('@assets/data/glossary/pillar.json'),
    element: () => require('@assets/data/glossary/element.json'),
    stem: () => require('@assets/data/glossary/stem.json'),
    branch: () => require('@assets/data/glossary/branch.json'),
    tenGod: () => require('@assets/data/glossary/tenGod.json'),
    kinship: () => require('@assets/data/glossary/kinship.json'),
    lifeStage: () => require('@assets/data/glossary/lifeStage.json'),
    twelveStar: () => require('@assets/data/glossary/twelveStar.json'),
    star: () => require('@assets/data/glossary/star.json'),
    relation: () => require('@assets/data/glossary/relation.json'),
    napeum: () => require('@assets/data/glossary/napeum.json'),
    luck: () => require('@assets/data/glossary/luck.json'),
    time: () => require('@assets/data/glossary/time.json'),
    solarTerm: () => require('@assets/data/glossary/solarTerm.json'),
    monthClimate: () => require('@assets/data/glossary/monthClimate.json'),
    hourClimate: () => require('@assets/data/glossary/hourClimate.json'),
    tangStar: () => require('@assets/data/glossary/tangStar.json'),
    shape: () => require('@assets/data/glossary/shape.json'),
    trigram: () => require('@assets/data/glossary/trigram.json'),
    direction: () => require('@assets/data/glossary/direction.json'),
};

export const GLOSSARY_CATEGORIES = Object.keys(CATEGORY_LOADERS) as GlossaryCategory[];

export function getCategoryEntries(category: GlossaryCategory): GlossaryEntry[] {
    return CATEGORY_LOADERS[category]();
}

const entriesByKey = new Map<GlossaryKey, GlossaryEntry>();

export function getGlossaryEntry(key: GlossaryKey): GlossaryEntry {
    if (!entriesByKey.has(key)) {
        const category = key.slice(0, key.indexOf('.')) as GlossaryCategory;
        getCategoryEntries(category).forEach((entry) => entriesByKey.set(entry.key, entry));
    }
    const entry = entriesByKey.get(key);
    if (!entry) {
        throw new RangeError(`No glossary entry has key "${key}"`);
    }
    return entry;
}

export function getTermTitle(key: GlossaryKey, language: Language): string {
    return getGlossaryEntry(key).title[language];
}

export function getTermShortTitle(key: GlossaryKey, language: Language): string {
    const entry = getGlossaryEntry(key);
    return (entry.shortTitle ?? entry.title)[language];
}

/** The hanja and the name in the language that is not `language`: "天乙貴人 · 천을귀인". */
export function formatOtherNames({ hanja, title }: Pick<GlossaryEntry, 'hanja' | 'title'>, language: Language): string {
    return `${hanja} · ${title[language === 'en' ? 'ko' : 'en']}`;
}

// In the other categories, aliases are mostly search keywords and not names.
const CATEGORIES_WITH_OTHER_NAMES: GlossaryCategory[] = ['star', 'twelveStar', 'tenGod', 'lifeStage', 'direction'];

// A lower-case alias is a romanization, kept for search only. Korean readers need no Latin alias.
const SEARCH_ONLY_ALIAS_PATTERNS = { en: /^[a-z]/, ko: /^[A-Za-z]/ };

/** An alias that several entries share names their group, as 재성 does the two Wealth gods. */
function isGroupName(alias: string, category: GlossaryCategory): boolean {
    return getCategoryEntries(category).filter(({ aliases }) => aliases?.includes(alias)).length > 1;
}

/** The aliases that add something to the names already in the entry's heading. */
export function listDisplayedAliases(
    { category, aliases = [], hanja, title }: GlossaryEntry,
    language: Language,
): string[] {
    if (!CATEGORIES_WITH_OTHER_NAMES.includes(category)) {
        return [];
    }
    const names = [hanja, title.en, title.ko];
    return aliases.filter(
        (alias) =>
            !SEARCH_ONLY_ALIAS_PATTERNS[language].test(alias) &&
            !names.some((name) => name.includes(alias)) &&
            !isGroupName(alias, category),
    );
}
