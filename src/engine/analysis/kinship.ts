import type { Gender } from '../types';
import type { TenGod } from './tenGods';

/** Glossary id in the `kinship` category: the six relations (六親). */
export type Kinship = 'siblings' | 'father' | 'mother' | 'wife' | 'husband' | 'children';

/** A family member whom the classics assign beyond the six relations. These have no glossary entry. */
export type ExtendedKinship =
    'grandson' | 'granddaughter' | 'grandfather' | 'grandmother' | 'stepmother' | 'motherInLaw' | 'otherPartner';

/** The family members that a ten god stands for. At least one of the two lists has an item. */
export interface FamilyMembers {
    sixRelations: readonly Kinship[];
    extended: readonly ExtendedKinship[];
}

const FAMILY_TABLE: Record<Gender, Record<TenGod, FamilyMembers>> = {
    male: {
        peer: { sixRelations: ['siblings'], extended: [] },
        robWealth: { sixRelations: ['siblings'], extended: [] },
        eatingGod: { sixRelations: [], extended: ['grandson'] },
        hurtingOfficer: { sixRelations: [], extended: ['granddaughter', 'grandmother'] },
        indirectWealth: { sixRelations: ['father'], extended: ['otherPartner'] },
        directWealth: { sixRelations: ['wife'], extended: [] },
        indirectOfficer: { sixRelations: ['children'], extended: [] },
        directOfficer: { sixRelations: ['children'], extended: [] },
        indirectSeal: { sixRelations: [], extended: ['stepmother', 'grandfather'] },
        directSeal: { sixRelations: ['mother'], extended: [] },
    },
    female: {
        peer: { sixRelations: ['siblings'], extended: [] },
        robWealth: { sixRelations: ['siblings'], extended: [] },
        eatingGod: { sixRelations: ['children'], extended: [] },
        hurtingOfficer: { sixRelations: ['children'], extended: [] },
        indirectWealth: { sixRelations: ['father'], extended: ['motherInLaw'] },
        directWealth: { sixRelations: [], extended: ['motherInLaw'] },
        indirectOfficer: { sixRelations: [], extended: ['otherPartner'] },
        directOfficer: { sixRelations: ['husband'], extended: [] },
        indirectSeal: { sixRelations: [], extended: ['stepmother', 'grandfather'] },
        directSeal: { sixRelations: ['mother'], extended: [] },
    },
};

/** The family members that `tenGod` stands for in the chart of a person of `gender`. */
export function getFamilyMembers(tenGod: TenGod, gender: Gender): FamilyMembers {
    return FAMILY_TABLE[gender][tenGod];
}
