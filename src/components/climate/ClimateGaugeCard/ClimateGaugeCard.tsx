import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import type { Climate } from '@/engine';
import ClimateDial from '../ClimateDial/ClimateDial';
import ClimateFactorRow from '../ClimateFactorRow/ClimateFactorRow';
import { CLIMATE_AXES, type ClimateFactor } from '../climateFactors';
import { styles } from './ClimateGaugeCard.styles';

interface ClimateGaugeCardProps {
    climate: Climate;
    factors: ClimateFactor[];
}

export default function ClimateGaugeCard({ climate, factors }: ClimateGaugeCardProps) {
    const { t } = useTranslation('analysis');

    return (
        <Card title={<TermHeading concept={{ key: 'basics.climate' }} />}>
            <View style={styles.dials}>
                {CLIMATE_AXES.map((axisName) => (
                    <ClimateDial key={axisName} climate={climate} axisName={axisName} />
                ))}
            </View>
            {factors.map((factor) => (
                <ClimateFactorRow key={factor.name} climate={climate} factor={factor} />
            ))}
            <AppText variant="caption" tone="secondary">
                {t('climate.scaleNote')}
            </AppText>
        </Card>
    );
}
