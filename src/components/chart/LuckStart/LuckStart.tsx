import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { Spacing } from '@/Theme';
import type { GlossaryKey } from '@/types/glossary';
import { styles } from './LuckStart.styles';

const HIT_SLOP = { top: Spacing.gutter, bottom: Spacing.gutter };

/** The direction and start age of major luck, each of which opens its working. */
export default memo(function LuckStart() {
    const { t } = useTranslation('chart');
    const { profile, chart } = useCurrentChart();

    function renderTerm(key: GlossaryKey, label: string) {
        return (
            <TermButton
                concept={{ key, subject: { type: 'majorLuck', birth: profile } }}
                aria-label={label}
                hitSlop={HIT_SLOP}
                style={styles.term}
            >
                <AppText tone="secondary" isDense>
                    {label}
                </AppText>
            </TermButton>
        );
    }

    return (
        <View style={styles.row}>
            {renderTerm('luck.direction', t(`luck.direction.${chart.daewoonDirection}`))}
            <AppText aria-hidden tone="secondary" isDense>
                ·
            </AppText>
            {renderTerm('luck.startAge', t('luck.startAge', { age: chart.daewoonStartAge }))}
        </View>
    );
});
