import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { useAppDispatch } from '@/hooks/useAppStore';
import { loadCharts } from '@/store/chartsSlice';

export default function LoadFailure() {
    const { t } = useTranslation(['library', 'common']);
    const dispatch = useAppDispatch();

    return (
        <EmptyState icon="alert-circle-outline" title={t('loadFailed.title')} message={t('loadFailed.message')}>
            <Button label={t('common:retry')} onPress={() => dispatch(loadCharts())} />
        </EmptyState>
    );
}
