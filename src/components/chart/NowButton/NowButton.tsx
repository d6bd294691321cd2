import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { Spacing } from '@/Theme';
import { styles } from './NowButton.styles';

interface NowButtonProps {
    onPress: () => void;
}

/** Selects today's periods. It is drawn like their labels, so it is also their legend. */
export default function NowButton({ onPress }: NowButtonProps) {
    const { t } = useTranslation('chart');

    return (
        <Touchable aria-label={t('luck.selectNow')} hitSlop={Spacing.gutter} onPress={onPress} style={styles.button}>
            <View style={styles.pill}>
                <AppText variant="caption" isBold isDense style={styles.label}>
                    {t('luck.now')}
                </AppText>
            </View>
        </Touchable>
    );
}
