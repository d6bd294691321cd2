import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import Segments from '@/components/ui/Segments/Segments';
import { SCRIPTS } from '@/Constants';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';
import { LANGUAGE_SETTINGS } from '@/types/settings';

export default function DisplaySettings() {
    const { t } = useTranslation('settings');
    const saveSettings = useSaveSettings();
    const language = useSetting('language');
    const script = useSetting('script');

    return (
        <Card title={t('display')}>
            <Segments
                label={t('language.label')}
                options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
                value={language}
                onChange={(value) => saveSettings({ language: value })}
            />
            <Segments
                label={t('script.label')}
                options={SCRIPTS.map((value) => ({ value, label: t(`script.${value}`) }))}
                value={script}
                onChange={(value) => saveSettings({ script: value })}
            />
        </Card>
    );
}
