import { useTranslation } from 'react-i18next';
import FormTerms from '@/components/chartInput/FormTerms/FormTerms';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Segments from '@/components/ui/Segments/Segments';
import { AGE_COUNTINGS, TWELVE_STAR_BASES } from '@/engine';
import { useConventions, useSaveSettings } from '@/hooks/useSettings';

export default function SchoolSettings() {
    const { t } = useTranslation('settings');
    const saveSettings = useSaveSettings();
    const { twelveStarBasis, ageCounting } = useConventions();

    return (
        <Card title={t('schools.title')}>
            <Segments
                label={t('twelveStarBasis.label')}
                options={TWELVE_STAR_BASES.map((value) => ({ value, label: t(`twelveStarBasis.${value}`) }))}
                value={twelveStarBasis}
                onChange={(value) => saveSettings({ twelveStarBasis: value })}
            />
            <Segments
                label={t('ageCounting.label')}
                options={AGE_COUNTINGS.map((value) => ({ value, label: t(`ageCounting.${value}`) }))}
                value={ageCounting}
                onChange={(value) => saveSettings({ ageCounting: value })}
            />
            <AppText tone="secondary">{t('schools.note')}</AppText>
            <FormTerms termKeys={['basics.twelveStars', 'luck.ageCounting']} />
        </Card>
    );
}
