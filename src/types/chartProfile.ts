import { normalizeSingleLineText } from '@contract/text';
import { z } from 'zod';
import { CALENDAR_TYPES, GENDERS, RAT_HOUR_RULES, validateBirth } from '@/engine';
import { createSavedTextSchema } from './savedText';

export const NAME_LENGTH = { min: 1, max: 30 };
export const GROUP_LENGTH = { min: 1, max: 20 };

export const chartNameSchema = createSavedTextSchema(NAME_LENGTH, normalizeSingleLineText);
export const groupSchema = createSavedTextSchema(GROUP_LENGTH, normalizeSingleLineText);

const baseSchema = z
    .object({
        id: z.guid(),
        name: z.string().min(1),
        gender: z.enum(GENDERS),
        calendarType: z.enum(CALENDAR_TYPES),
        birthDate: z.string(),
        birthTime: z.string().nullable(),
        longitude: z.number(),
        trueSolar: z.boolean(),
        ratHourRule: z.enum(RAT_HOUR_RULES),
        timeZone: z.string().optional(),
        secondOccurrence: z.boolean().optional(),
        /** A label only: `longitude` and `timeZone` decide the chart. An imported id may be unknown. */
        placeId: z
            .string()
            .regex(/^[\w-]{1,64}$/)
            .optional(),
        group: z.string().min(1).optional(),
        favourite: z.boolean().optional(),
        createdAt: z.iso.datetime(),
        updatedAt: z.iso.datetime(),
    })
    .superRefine((profile, context) => {
        for (const inputError of validateBirth(profile)) {
            context.addIssue({ code: 'custom', path: [inputError.field], params: { inputError } });
        }
    });

/** Checks a record on read. It skips the text normalisation, which is slow and was applied on write. */
export const storedChartProfileSchema = z.compile(baseSchema);

/** Checks and normalises a profile on write. */
export const chartProfileSchema = z.compile(
    baseSchema.safeExtend({ name: chartNameSchema, group: groupSchema.optional() }),
);

export type ChartProfile = z.infer<typeof storedChartProfileSchema>;
