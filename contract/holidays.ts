import { z } from 'zod';
import { languageSchema } from './common';

/** ISO 3166-1 codes of the countries whose holidays the server lists. */
// prettier-ignore
export const HOLIDAY_COUNTRIES = [
    'KR', 'US', 'JP', 'CN', 'TW', 'HK', 'SG', 'VN', 'PH', 'CA', 'AU', 'NZ', 'GB', 'DE', 'FR',
] as const;
export const holidayCountrySchema = z.enum(HOLIDAY_COUNTRIES);
export type HolidayCountry = z.infer<typeof holidayCountrySchema>;

/** `GET /holidays` → `Holiday[]`. `language` defaults to English. */
export const holidayQuerySchema = z.object({
    country: holidayCountrySchema,
    year: z.coerce.number().int().min(1900).max(2100),
    language: languageSchema.optional(),
});
export type HolidayQuery = z.infer<typeof holidayQuerySchema>;

const holidaySchema = z.object({ country: holidayCountrySchema, date: z.iso.date(), title: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

/** In date order, one entry for each day of each holiday. Two holidays can share a date. */
export const holidayListSchema = z.array(holidaySchema);
