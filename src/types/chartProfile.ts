import type { Birth } from '@/engine';

export interface ChartProfile extends Birth {
    id: string;
    name: string;
    createdAt: string;
    updatedAt: string;
}
