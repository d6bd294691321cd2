import type { LocalizedText } from './glossary';
import type { Language } from './settings';

/** The study text of one day pillar. Every computed fact about the pillar comes from the engine. */
export interface DayPillarContent {
    /** 0 is 甲子 and 59 is 癸亥. */
    sexagenaryIndex: number;
    hanja: string;
    /** The id of an entry in the `napeum` glossary category. */
    napeumName: string;
    /** The stem and the branch pictured as one scene. */
    image: LocalizedText;
    shapeText: LocalizedText;
    stemAnimal: LocalizedText;
    /** About the Tang star named for the day branch, not the star counted from a lunar date. */
    tangChart: LocalizedText;
    occupations: Record<Language, string[]>;
    occupationBasis: LocalizedText;
    health: LocalizedText;
    interpretation: LocalizedText;
}
