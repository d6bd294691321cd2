import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import { MAX_YEAR, MIN_YEAR } from '@/engine';

export default function RangeNotice() {
    const { t } = useTranslation('chart');

    return (
        <AppText variant="caption" tone="secondary">
            {t('luck.outOfRange', { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
        </AppText>
    );
}
