import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '@/components/ui/AppText/AppText';
import { formatDirection } from '@/content/mountains';
import { floorMod, getMountainAt } from '@/engine';
import { useSetting } from '@/hooks/useSettings';

interface FacingReadoutProps {
    rotation: SharedValue<number>;
}

/** The mountain and bearing at the top of the rose. It holds its own state, so a turn re-renders nothing else. */
export default function FacingReadout({ rotation }: FacingReadoutProps) {
    const { t } = useTranslation('compass');
    const script = useSetting('script');
    const [degrees, setDegrees] = useState(0);
    useAnimatedReaction(
        () => Math.round(rotation.get()),
        (current, previous) => {
            if (previous !== null && current !== previous) {
                scheduleOnRN(setDegrees, current);
            }
        },
    );
    const bearing = floorMod(-degrees, 360);

    return (
        <AppText tone="secondary" isDense>
            {t('facing', { mountain: formatDirection(getMountainAt(bearing).hanja, script), bearing })}
        </AppText>
    );
}
