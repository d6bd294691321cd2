import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { Colors, FontSizes, Sizes } from '@/Theme';
import { styles } from './NowButton.styles';

const HIT_SLOP = (Sizes.touchTarget - Sizes.denseTouchTarget) / 2;

interface NowButtonProps {
    onPress: () => void;
}

/** Selects today's periods again. */
export default function NowButton({ onPress }: NowButtonProps) {
    const { t } = useTranslation('chart');

    return (
        <Touchable aria-label={t('luck.selectNow')} hitSlop={HIT_SLOP} onPress={onPress} style={styles.button}>
            <Icon name="today-outline" size={FontSizes.subtitle} color={Colors.accent} />
            <AppText isBold isDense>
                {t('luck.selectNow')}
            </AppText>
        </Touchable>
    );
}
