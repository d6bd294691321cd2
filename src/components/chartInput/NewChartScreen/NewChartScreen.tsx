import { useSetting } from '@/hooks/useSettings';
import { createEmptyFormValues } from '@/services/chartForm/chartFormValues';
import ChartForm from '../ChartForm/ChartForm';

export default function NewChartScreen() {
    const trueSolar = useSetting('trueSolar');
    const ratHourRule = useSetting('ratHourRule');

    return <ChartForm initialValues={createEmptyFormValues({ trueSolar, ratHourRule })} />;
}
