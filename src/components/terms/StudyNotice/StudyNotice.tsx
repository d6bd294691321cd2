import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import { styles } from './StudyNotice.styles';

export default function StudyNotice() {
    const { t } = useTranslation();

    return (
        <AppText variant="caption" tone="secondary" style={styles.notice}>
            {t('studyNotice')}
        </AppText>
    );
}
