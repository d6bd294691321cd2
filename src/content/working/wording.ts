import type { TFunction } from 'i18next';
import type { ChartSymbol } from '@/engine';
import type { ConceptSubject, PillarLabel } from '@/types/concept';
import type { Language, Script } from '@/types/settings';

/** What a working or a rule table needs in order to put the engine's evidence into words. */
export interface Wording {
    t: TFunction<'concept'>;
    language: Language;
    script: Script;
}

export type SubjectOf<Type extends ConceptSubject['type']> = Extract<ConceptSubject, { type: Type }>;

/** Names one part of one pillar: "Hour branch", "Major luck stem". */
export function formatPillarPart(label: PillarLabel, part: ChartSymbol['part'], { t }: Wording): string {
    return typeof label === 'string'
        ? t(`parts.${label}.${part}`)
        : `${label.chartName} · ${t(`parts.${label.position}.${part}`)}`;
}
