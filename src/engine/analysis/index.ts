// A chart
export { analysePillars, type PillarAnalysis } from './analysePillars';
export { listPillars, type ByPosition, type LabelledPillar } from './positions';

// Single concepts, each with the row or working behind it
export { ELEMENTS, getBranchElement, getStemElement, getStemPolarity } from './elements';
export type { Element, ElementRelation, Polarity } from './elements';
export { getHiddenStems, getMainQi, HIDDEN_STEM_ROLES, type HiddenStem, type HiddenStemRole } from './hiddenStems';
export { explainTenGod, getBranchTenGod, getTenGod, TEN_GODS } from './tenGods';
export type { StemNature, TenGod, TenGodEvidence } from './tenGods';
export { getFamilyMembers, type ExtendedKinship, type FamilyMembers, type Kinship } from './kinship';
export { getLifeStage, getLifeStageRow, getStrengthScore, LIFE_STAGES, type LifeStage } from './lifeStages';
export { getTwelveStar, getTwelveStarRow, TWELVE_STARS, type TwelveStar } from './twelveStars';
export { getNapeum, getNapeumRow, type Napeum, type NapeumRow } from './napeum';
export { getVoidBranches, getVoidRow, type VoidRow } from './void';

// Relations
export { findRelations, type Relation } from './relations/findRelations';
export { getRelationTable } from './relations/relationRules';
export type { RelationKind, RelationRule, RelationVariant } from './relations/relationRules';

// General spirit stars
export { filterStarsByPillar, type StarMatch } from './stars/findStars';
export { getStarRule, STAR_KEYS, type StarKey } from './stars/starRules';
export type { LabelledSymbol } from './stars/starIndex';
export type { StarBasis, StarRow, StarRule } from './stars/starNotation';
export type { ChartSymbol } from './symbols';

// Luck pillars and second charts
export { readPillar, type PillarReading } from './readPillar';
export { findLuckInteractions, type LuckInteractions } from './luckInteractions';
export { computeStrengthSeries, type StrengthPoint, type StrengthSeries } from './strengthSeries';
export { compareCharts, type ComparedPosition } from './compareCharts';
export { groupComparedRelations, type ComparedRelationGroup } from './groupComparedRelations';

// The day pillar
export { analyseDayPillar, type DayPillarAnalysis, type HiddenStemReading } from './dayPillar';
export type { CharacterShape } from './characterShapes';
export { findNobles, type Noble } from './nobles';
export { computeTangChart } from './tangChart';

// Climate, element distribution and imagery
export { CLIMATE_SCORE_LIMIT, computeClimate } from './climate';
export type { Climate, ClimateAxis, ClimateEffect, WarmthBand, WetnessBand } from './climate';
export { computeElementDistribution, type ElementShare, type ElementSource } from './elementDistribution';
export { sumElementShares, type ElementTotals } from './elementDistribution';
export { getImagerySetting, type ImagerySetting, type Light, type Season } from './imagery';

// Compass
export { getMountainAt, MOUNTAIN_DEGREES, MOUNTAINS, TRIGRAMS, type Mountain } from './compass/mountains';
export type { CompassMarker } from './compass/markers';
export { getNatalMarkers } from './compass/natalMarkers';
export { getPeriodMarkers } from './compass/periodMarkers';
