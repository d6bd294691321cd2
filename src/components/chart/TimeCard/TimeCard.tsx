import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { UNKNOWN_VALUE } from '@/Constants';
import { formatDateTime } from '@/content/dateFormat';
import { listTimeRules } from '@/content/timeRules';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useWording } from '@/hooks/useWording';
import FactRow from '../FactRow/FactRow';

/** The corrected time and the rules that produced it. */
export default memo(function TimeCard() {
    const { t } = useTranslation(['chart', 'chartInput', 'settings']);
    const wording = useWording();
    const { profile, chart } = useCurrentChart();

    return (
        <Card
            title={
                <TermHeading
                    concept={{ key: 'time.correctedTime', subject: { type: 'correctedTime', birth: profile } }}
                />
            }
            accessory={
                <AppText testID="corrected-time" variant="subtitle">
                    {chart.correctedDateTime ? formatDateTime(chart.correctedDateTime) : UNKNOWN_VALUE}
                </AppText>
            }
        >
            <View>
                {listTimeRules(profile, wording, t).map((rule, index) => (
                    <FactRow key={index} {...rule} />
                ))}
            </View>
        </Card>
    );
});
