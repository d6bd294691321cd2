import type { ComparedPosition, ComputedChart } from '@/engine';
import type { ChartProfile } from './chartProfile';

export type ComparedSide = ComparedPosition['chart'];

export type ComparedCharts = Record<ComparedSide, { profile: ChartProfile; chart: ComputedChart }>;
