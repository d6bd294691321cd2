import { STAR_KEYS } from '@/engine';
import type { GlossaryCategory, GlossaryEntry, GlossaryKey } from '@/types/glossary';
import { getCategoryEntries, getGlossaryEntry } from './glossary';

/** A single entry, or every entry of a category. */
type EntrySource = GlossaryKey | GlossaryCategory;

export const STUDY_PARTS = ['foundations', 'reading', 'time', 'traditions'] as const;

/** In the order in which a learner meets them. Every glossary entry is in exactly one topic. */
export const STUDY_TOPICS = [
    {
        id: 'fourPillars',
        part: 'foundations',
        hanja: '四柱',
        sources: ['basics.fourPillars', 'pillar', 'basics.dayStem', 'basics.sexagenaryCycle', 'basics.manseryeok'],
    },
    {
        id: 'elements',
        part: 'foundations',
        hanja: '五行',
        sources: ['basics.yinYang', 'basics.fiveElements', 'element', 'basics.elementWeights'],
    },
    { id: 'stems', part: 'foundations', hanja: '天干', sources: ['basics.heavenlyStems', 'stem'] },
    {
        id: 'branches',
        part: 'foundations',
        hanja: '地支',
        sources: ['basics.earthlyBranches', 'branch', 'basics.hiddenStems', 'basics.mainQi'],
    },
    {
        id: 'tenGods',
        part: 'reading',
        hanja: '十神',
        sources: ['basics.tenGods', 'tenGod', 'basics.sixRelations', 'kinship'],
    },
    { id: 'relations', part: 'reading', hanja: '合沖', sources: ['basics.relations', 'relation'] },
    {
        id: 'lifeStages',
        part: 'reading',
        hanja: '運星',
        sources: ['basics.lifeStages', 'lifeStage', 'basics.hiddenStemStages', 'basics.strengthScore'],
    },
    { id: 'dayPillars', part: 'reading', hanja: '日柱', sources: [] },
    {
        id: 'climate',
        part: 'reading',
        hanja: '調候',
        sources: [
            'basics.climate',
            'basics.warmth',
            'basics.wetness',
            'basics.climateRelation',
            'monthClimate',
            'hourClimate',
        ],
    },
    { id: 'solarTerms', part: 'time', hanja: '節氣', sources: ['basics.solarTerms', 'basics.jeol', 'solarTerm'] },
    { id: 'time', part: 'time', hanja: '曆法', sources: ['basics.monthStemRule', 'basics.hourStemRule', 'time'] },
    { id: 'luck', part: 'time', hanja: '大運', sources: ['luck'] },
    { id: 'twelveStars', part: 'traditions', hanja: '驛馬', sources: ['basics.twelveStars', 'twelveStar'] },
    {
        id: 'stars',
        part: 'traditions',
        hanja: '神殺',
        sources: ['basics.spiritStars', 'basics.void', ...STAR_KEYS.map((key) => `star.${key}` as const)],
    },
    { id: 'napeum', part: 'traditions', hanja: '納音', sources: ['basics.napeum', 'napeum'] },
    {
        id: 'imagery',
        part: 'traditions',
        hanja: '物象',
        sources: [
            'basics.imagery',
            'basics.stemAnimal',
            'basics.bodyCorrespondence',
            'basics.occupations',
            'basics.characterShape',
            'shape',
        ],
    },
    { id: 'tangChart', part: 'traditions', hanja: '唐', sources: ['basics.tangChart', 'tangStar'] },
    { id: 'compass', part: 'traditions', hanja: '方位', sources: ['basics.compass', 'trigram', 'direction'] },
] as const satisfies { id: string; part: (typeof STUDY_PARTS)[number]; hanja: string; sources: EntrySource[] }[];

export type StudyTopic = (typeof STUDY_TOPICS)[number];

function isGlossaryKey(source: EntrySource): source is GlossaryKey {
    return source.includes('.');
}

export function listTopicEntries(topic: StudyTopic): GlossaryEntry[] {
    return topic.sources.flatMap((source) =>
        isGlossaryKey(source) ? getGlossaryEntry(source) : getCategoryEntries(source),
    );
}
