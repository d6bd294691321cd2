import { useLocalSearchParams } from 'expo-router';
import ChartTabLayout from '@/components/chartTabs/ChartTabLayout/ChartTabLayout';
import SavedChartGate from '../SavedChartGate/SavedChartGate';

export default function SavedChartLayout() {
    const { id } = useLocalSearchParams<{ id: string }>();

    return <SavedChartGate id={id}>{(profile) => <ChartTabLayout profile={profile} />}</SavedChartGate>;
}
