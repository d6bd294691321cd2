import { useLocalSearchParams } from 'expo-router';
import SavedChartGate from '@/components/library/SavedChartGate/SavedChartGate';
import { toFormValues } from '@/services/chartForm/chartFormValues';
import ChartForm from '../ChartForm/ChartForm';

export default function EditChartScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();

    return (
        <SavedChartGate id={id}>
            {(profile) => <ChartForm key={profile.id} initialValues={toFormValues(profile)} profile={profile} />}
        </SavedChartGate>
    );
}
