import { getDayPillarContent } from '@/content/dayPillars';
import { getCategoryEntries, GLOSSARY_CATEGORIES } from '@/content/glossary';
import { createTranslator } from '@/content/translator';
import { SEXAGENARY_CYCLE } from '@/engine';

export const GLOSSARY_ENTRIES = GLOSSARY_CATEGORIES.flatMap(getCategoryEntries);

export const DAY_PILLAR_ROWS = SEXAGENARY_CYCLE.map((_, index) => getDayPillarContent(index));

export function createWording(language = 'en', script = 'hanja') {
    return { t: createTranslator(language).getFixedT(null, 'concept'), language, script };
}
