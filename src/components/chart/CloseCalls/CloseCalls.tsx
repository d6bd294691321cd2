import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { findCloseCalls } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { FontSizes } from '@/Theme';
import CloseCallCard from '../CloseCallCard/CloseCallCard';
import { styles } from './CloseCalls.styles';

/** One line that unfolds the results of each close call; nothing when the birth has none. */
export default memo(function CloseCalls() {
    const { t } = useTranslation('chart');
    const { profile } = useCurrentChart();
    const calls = findCloseCalls(profile);
    const causes = [...new Set(calls.map(({ cause }) => cause))];
    // Without the hour either candidate may be the true chart, so both show from the start.
    const [isExpanded, setIsExpanded] = useState(causes.includes('jeolOnDate'));

    if (calls.length === 0) {
        return null;
    }
    return (
        <>
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.line}>
                <Icon name="git-compare-outline" size={FontSizes.subtitle} />
                <AppText tone="secondary" style={styles.summary}>
                    {t('closeCall.summary', {
                        causes: causes.map((cause) => t(`closeCall.cause.${cause}`)).join(', '),
                    })}
                </AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={FontSizes.subtitle} />
            </Touchable>
            {isExpanded && calls.map((call, index) => <CloseCallCard key={index} call={call} />)}
        </>
    );
});
