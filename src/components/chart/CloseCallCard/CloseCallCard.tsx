import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { describeCloseCall } from '@/content/closeCallText';
import type { CloseCall } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useWording } from '@/hooks/useWording';
import CandidatePillars from '../CandidatePillars/CandidatePillars';
import { styles } from './CloseCallCard.styles';

interface CloseCallCardProps {
    call: CloseCall;
}

export default function CloseCallCard({ call }: CloseCallCardProps) {
    const { t } = useTranslation(['chart', 'settings']);
    const wording = useWording();
    const { profile, chart } = useCurrentChart();
    const { concept, explanation, conditions } = describeCloseCall(call, profile, wording, t);
    const [ownCondition, alternativeCondition] = conditions;

    return (
        <Card
            title={<TermHeading concept={concept} />}
            accessory={<TermLabel concept={{ key: 'time.closeCall' }} tone="secondary" />}
        >
            <AppText>{explanation}</AppText>
            <View style={styles.candidates}>
                <CandidatePillars
                    title={t('closeCall.thisChart')}
                    condition={ownCondition}
                    pillars={chart.pillars}
                    changedPositions={call.changedPositions}
                />
                <CandidatePillars
                    title={t('closeCall.alternative')}
                    condition={alternativeCondition}
                    pillars={call.alternativePillars}
                    changedPositions={call.changedPositions}
                />
            </View>
        </Card>
    );
}
