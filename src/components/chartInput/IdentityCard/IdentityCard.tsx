import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import Segments from '@/components/ui/Segments/Segments';
import TextField from '@/components/ui/TextField/TextField';
import { GENDERS } from '@/engine';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';

export default function IdentityCard() {
    const { t } = useTranslation(['chartInput', 'common']);
    const { control, clearErrors, setFocus } = useFormContext<ChartFormValues>();
    const name = useController({ control, name: 'name' });
    const gender = useController({ control, name: 'gender' });

    return (
        <Card>
            <TextField
                ref={name.field.ref}
                label={t('name')}
                value={name.field.value}
                error={name.fieldState.error?.message}
                onChangeText={(text) => {
                    name.field.onChange(text);
                    clearErrors('name');
                }}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('birthDate')}
            />
            <Segments
                label={t('common:gender.label')}
                options={GENDERS.map((value) => ({ value, label: t(`common:gender.${value}`) }))}
                value={gender.field.value ?? undefined}
                error={gender.fieldState.error?.message}
                onChange={(value) => {
                    gender.field.onChange(value);
                    clearErrors('gender');
                }}
            />
        </Card>
    );
}
