import type { TFunction } from 'i18next';
import type { Pillar } from '@/engine';

/** The names of the stem's motif and the branch's. */
export function listMotifNames({ stem, branch }: Pillar, t: TFunction<'analysis'>): string[] {
    return [t('imagery.stems', { returnObjects: true })[stem], t('imagery.branches', { returnObjects: true })[branch]];
}
