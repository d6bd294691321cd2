import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { Controller, type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import RatHourRuleField from '@/components/settings/RatHourRuleField/RatHourRuleField';
import Banner from '@/components/ui/Banner/Banner';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import FormBody from '@/components/ui/FormBody/FormBody';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useChartFormActions } from '@/hooks/useChartFormActions';
import { createChartFormSchema } from '@/services/chartForm/chartFormSchema';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import type { ChartProfile } from '@/types/chartProfile';
import BirthDateFields from '../BirthDateFields/BirthDateFields';
import BirthplaceCard from '../BirthplaceCard/BirthplaceCard';
import BirthTimeFields from '../BirthTimeFields/BirthTimeFields';
import FormTerms from '../FormTerms/FormTerms';
import IdentityCard from '../IdentityCard/IdentityCard';
import PillarPreview from '../PillarPreview/PillarPreview';
import { styles } from './ChartForm.styles';

const FIELD_ORDER = ['name', 'gender', 'birthDate', 'birthTime', 'longitude', 'timeZone'] as const;

const TERM_KEYS = [
    'time.lunarCalendar',
    'time.leapMonth',
    'time.hourUnknown',
    'time.correctedTime',
    'time.trueSolarTime',
    'time.ratHour',
] as const;

interface ChartFormProps {
    initialValues: ChartFormValues;
    /** The chart being edited; omitted for a new chart. */
    profile?: ChartProfile;
}

export default function ChartForm({ initialValues, profile }: ChartFormProps) {
    const { t } = useTranslation(['chartInput', 'common']);
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const birthplaceOffset = useRef(0);
    const form = useForm({
        defaultValues: initialValues,
        resolver: zodResolver(createChartFormSchema(t)),
        // The fields trigger their own validation, so that half-typed text is not shown as an error.
        reValidateMode: 'onSubmit',
        shouldFocusError: false,
    });
    const { isDirty, isSubmitting } = form.formState;
    const { saveAndLeave, deleteAndLeave, goBack, saveError, dialogProps } = useChartFormActions(profile, isDirty);

    function revealFirstError(errors: FieldErrors<ChartFormValues>) {
        const field = FIELD_ORDER.find((name) => name in errors);
        if (field === 'gender' || field === 'timeZone') {
            scrollViewRef.current?.scrollTo({ y: field === 'gender' ? 0 : birthplaceOffset.current });
        } else if (field) {
            form.setFocus(field);
        }
    }

    return (
        <Screen>
            <TopBar title={t(profile ? 'editTitle' : 'newTitle')} onBack={goBack}>
                {profile && (
                    <RoundButton
                        icon="trash-outline"
                        label={t('common:delete')}
                        onPress={() => deleteAndLeave(profile)}
                    />
                )}
            </TopBar>
            <FormProvider {...form}>
                <PillarPreview />
                <FormBody ref={scrollViewRef}>
                    <IdentityCard />
                    <Card>
                        <BirthDateFields />
                        <BirthTimeFields />
                    </Card>
                    <View onLayout={({ nativeEvent }) => (birthplaceOffset.current = nativeEvent.layout.y)}>
                        <BirthplaceCard />
                    </View>
                    <Card>
                        <Controller
                            control={form.control}
                            name="ratHourRule"
                            render={({ field }) => <RatHourRuleField value={field.value} onChange={field.onChange} />}
                        />
                    </Card>
                    <FormTerms termKeys={TERM_KEYS} />
                </FormBody>
            </FormProvider>
            <View style={styles.footer}>
                {saveError !== undefined && <Banner message={saveError} isError />}
                <Button
                    label={t('common:save')}
                    isBusy={isSubmitting}
                    onPress={() => form.handleSubmit(saveAndLeave, revealFirstError)()}
                />
            </View>
            {dialogProps && <ConfirmDialog {...dialogProps} />}
        </Screen>
    );
}
