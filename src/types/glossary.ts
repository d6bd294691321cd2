import type { Language } from './settings';

export type LocalizedText = Record<Language, string>;

export type GlossaryCategory =
    | 'basics'
    | 'pillar'
    | 'luck'
    | 'time'
    | 'element'
    | 'stem'
    | 'branch'
    | 'tenGod'
    | 'kinship'
    | 'lifeStage'
    | 'twelveStar'
    | 'star'
    | 'napeum'
    | 'relation'
    | 'solarTerm'
    | 'monthClimate'
    | 'hourClimate'
    | 'tangStar'
    | 'shape'
    | 'trigram'
    | 'direction';

export type GlossaryKey = `${GlossaryCategory}.${string}`;

export interface GlossaryEntry {
    key: GlossaryKey;
    category: GlossaryCategory;
    hanja: string;
    title: LocalizedText;
    /** For narrow cells. */
    shortTitle?: LocalizedText;
    aliases?: string[];
    body: LocalizedText;
    /** Where schools differ. */
    schools?: LocalizedText;
    /** Set when the rule is one school's usage, this app's convention or a folk list. */
    status?: 'school' | 'app' | 'folk';
    related: GlossaryKey[];
}
