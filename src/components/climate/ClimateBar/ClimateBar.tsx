import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import { CLIMATE_SCORE_LIMIT } from '@/engine';
import { ClimateColors } from '@/Theme';
import { type ClimateAxisName, formatClimateValue } from '../climateFactors';
import { styles } from './ClimateBar.styles';

interface ClimateBarProps {
    /** The factor's name, for screen readers. */
    title: string;
    axisName: ClimateAxisName;
    /** `null` for an unknown hour. */
    reading: { value: number } | null;
}

/** One factor's value on one axis, as a bar that grows from zero at the centre. */
export default function ClimateBar({ title, axisName, reading }: ClimateBarProps) {
    const { t } = useTranslation('analysis');
    const value = reading?.value ?? 0;
    const side = value < 0 ? 'negative' : 'positive';
    const tendency = value === 0 ? t('climate.bands.even') : t(`climate.${axisName}.${side}`);
    const caption = reading ? `${tendency} ${formatClimateValue(value)}` : UNKNOWN_VALUE;
    const fillStyle: ViewStyle = {
        width: `${(50 * Math.abs(value)) / CLIMATE_SCORE_LIMIT}%`,
        backgroundColor: ClimateColors[axisName][side],
    };

    return (
        <View
            accessible
            role="img"
            aria-label={t(`climate.${axisName}.barLabel`, { title, reading: reading ? caption : t('climate.unknown') })}
            style={styles.bar}
        >
            <View style={styles.track}>
                <View style={[styles.fill, styles[side], fillStyle]} />
                <View style={styles.zero} />
            </View>
            <AppText style={styles.caption}>{caption}</AppText>
        </View>
    );
}
