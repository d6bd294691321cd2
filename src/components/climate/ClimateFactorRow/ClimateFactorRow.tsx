import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import type { Climate } from '@/engine';
import ClimateBar from '../ClimateBar/ClimateBar';
import { CLIMATE_AXES, type ClimateFactor } from '../climateFactors';
import { styles } from './ClimateFactorRow.styles';

interface ClimateFactorRowProps {
    climate: Climate;
    factor: ClimateFactor;
}

export default function ClimateFactorRow({ climate, factor }: ClimateFactorRowProps) {
    const { t } = useTranslation('analysis');
    const title = t(`climate.factors.${factor.name}`);

    return (
        <View style={styles.row}>
            <View style={styles.header}>
                {factor.character ? (
                    <TermTile {...factor.character} size={styles.unknown.width} />
                ) : (
                    <AppText tone="secondary" style={styles.unknown}>
                        {UNKNOWN_VALUE}
                    </AppText>
                )}
                <TermButton concept={{ key: factor.termKey }} aria-label={title} style={styles.title}>
                    <AppText isBold>{title}</AppText>
                </TermButton>
                {factor.name === 'month' && (
                    <AppText variant="caption" tone="secondary" isDense>
                        {t('climate.countsTwice')}
                    </AppText>
                )}
            </View>
            <View style={styles.bars}>
                {CLIMATE_AXES.map((axisName) => (
                    <ClimateBar
                        key={axisName}
                        title={title}
                        axisName={axisName}
                        reading={climate[axisName][factor.name]}
                    />
                ))}
            </View>
        </View>
    );
}
