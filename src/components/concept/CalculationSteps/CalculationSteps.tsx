import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import type { CalculationStep } from '@/types/working';
import { styles } from './CalculationSteps.styles';

interface CalculationStepsProps {
    steps: CalculationStep[];
}

/** A calculation as a vertical timeline. */
export default function CalculationSteps({ steps }: CalculationStepsProps) {
    return (
        <View role="list">
            {steps.map(({ label, value, detail }, index) => {
                const isLast = index === steps.length - 1;
                return (
                    <View key={index} accessible role="listitem" style={styles.step}>
                        <View style={styles.rail}>
                            <View style={styles.dot} />
                            {!isLast && <View style={styles.line} />}
                        </View>
                        <View style={[styles.content, !isLast && styles.contentBeforeNext]}>
                            <View style={styles.summary}>
                                <AppText variant="reading" style={styles.summaryText}>
                                    {label}
                                </AppText>
                                <AppText variant="reading" isBold style={styles.summaryText}>
                                    {value}
                                </AppText>
                            </View>
                            {detail !== undefined && <AppText tone="secondary">{detail}</AppText>}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}
