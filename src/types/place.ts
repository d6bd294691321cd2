import type { LocalizedText } from './glossary';

export interface Place {
    id: string;
    name: LocalizedText;
    region: LocalizedText;
    /** ISO 3166-1 alpha-2. */
    countryCode: string;
    /** Degrees east. */
    longitude: number;
    /** IANA zone name. */
    timeZone: string;
}
