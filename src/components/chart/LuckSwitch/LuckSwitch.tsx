import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import SwitchTrack from '@/components/ui/SwitchTrack/SwitchTrack';
import Touchable from '@/components/ui/Touchable/Touchable';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';
import { Spacing } from '@/Theme';
import { styles } from './LuckSwitch.styles';

const THUMB_SIZE = 14;

export default function LuckSwitch() {
    const { t } = useTranslation('chart');
    const isOn = useSetting('isLuckBesideChart');
    const saveSettings = useSaveSettings();

    return (
        <Touchable
            role="switch"
            aria-label={t('luck.beside')}
            aria-checked={isOn}
            hitSlop={Spacing.gutter}
            onPress={() => saveSettings({ isLuckBesideChart: !isOn })}
            style={styles.control}
        >
            <AppText tone="secondary" isDense>
                {t('luck.beside')}
            </AppText>
            <SwitchTrack value={isOn} thumbSize={THUMB_SIZE} />
        </Touchable>
    );
}
