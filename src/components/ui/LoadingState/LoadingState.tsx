import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Colors } from '@/Theme';
import { styles } from './LoadingState.styles';

export default function LoadingState() {
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t('loading')} size="large" color={Colors.accent} style={styles.indicator} />;
}
