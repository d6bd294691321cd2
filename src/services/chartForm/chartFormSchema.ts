import { countCharacters, normalizeSingleLineText } from '@contract/text';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Birth } from '@/engine';
import { chartNameSchema, type ChartProfile, NAME_LENGTH } from '@/types/chartProfile';
import type { ChartFormValues } from './chartFormValues';
import { type BirthFieldError, parseBirthFields } from './parseBirthFields';

/** The fields of a profile that the form sets. */
export type ChartFormResult = Birth & Pick<ChartProfile, 'name' | 'placeId'>;

type Translate = TFunction<'chartInput'>;

function describeNameIssue(t: Translate, { code }: z.core.$ZodIssue, name: string): string {
    if (code === 'too_big') {
        return t('errors.nameTooLong', {
            max: NAME_LENGTH.max,
            length: countCharacters(normalizeSingleLineText(name)),
        });
    }
    return t(code === 'too_small' ? 'errors.nameRequired' : 'errors.nameInvalid');
}

function describeBirthError(t: Translate, { code, params }: BirthFieldError): string {
    const monthNames: Record<string, string> = t('monthNames', { returnObjects: true });
    return t(`errors.${code}`, {
        ...params,
        monthName: monthNames[params.month],
        leapMonthName: monthNames[params.leapMonth],
    });
}

/** Validates in one pass, because each birth field depends on others and all errors should appear together. */
export function createChartFormSchema(t: Translate) {
    return z.custom<ChartFormValues>().transform((values, context): ChartFormResult => {
        const addError = (field: keyof ChartFormValues, message: string) =>
            context.addIssue({ code: 'custom', path: [field], message });

        const name = chartNameSchema.safeParse(values.name);
        name.error?.issues.forEach((issue) => addError('name', describeNameIssue(t, issue, values.name)));
        if (values.gender === null) {
            addError('gender', t('errors.genderRequired'));
        }
        const { birth, errors } = parseBirthFields(values);
        errors.forEach((error) => addError(error.field, describeBirthError(t, error)));

        return name.success && birth ? { ...birth, name: name.data, placeId: values.placeId ?? undefined } : z.NEVER;
    });
}
