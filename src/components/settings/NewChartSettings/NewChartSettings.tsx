import { useTranslation } from 'react-i18next';
import FormTerms from '@/components/chartInput/FormTerms/FormTerms';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';
import RatHourRuleField from '../RatHourRuleField/RatHourRuleField';

export default function NewChartSettings() {
    const { t } = useTranslation('settings');
    const saveSettings = useSaveSettings();
    const trueSolar = useSetting('trueSolar');
    const ratHourRule = useSetting('ratHourRule');

    return (
        <Card title={t('newCharts.title')}>
            <SwitchRow
                title={t('trueSolar.label')}
                description={t('trueSolar.description')}
                value={trueSolar}
                onChange={(value) => saveSettings({ trueSolar: value })}
            />
            <RatHourRuleField value={ratHourRule} onChange={(value) => saveSettings({ ratHourRule: value })} />
            <AppText tone="secondary">{t('newCharts.note')}</AppText>
            <FormTerms termKeys={['time.trueSolarTime', 'time.ratHour']} />
        </Card>
    );
}
