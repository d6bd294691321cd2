import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { getShortestTurn } from '@/components/drawing/geometry';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import Banner from '@/components/ui/Banner/Banner';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import type { CompassStar } from '@/content/compassStars';
import { useDeviceHeading } from '@/hooks/useDeviceHeading';
import FacingReadout from '../FacingReadout/FacingReadout';
import Rose from '../Rose/Rose';
import RoseLegend from '../RoseLegend/RoseLegend';
import { styles } from './RoseCard.styles';

// Eases out only: a new heading restarts the animation many times a second.
const TURN_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

interface RoseCardProps {
    natalStars: CompassStar[];
    periodStars: CompassStar[];
}

function RoseCard({ natalStars, periodStars }: RoseCardProps) {
    const { t } = useTranslation('compass');
    const rotation = useSharedValue(0);
    const turnToBearing = useCallback(
        (bearing: number) => {
            const current = rotation.get();
            rotation.set(withTiming(current + getShortestTurn(current, -bearing), TURN_TIMING));
        },
        [rotation],
    );
    const { status, startFollowing, stopFollowing } = useDeviceHeading(turnToBearing);
    const isFollowing = status === 'following';

    const handleNorthUp = () => {
        stopFollowing();
        turnToBearing(0);
    };
    const handleFollow = () => {
        // North stays up if the permission is refused or no heading arrives.
        turnToBearing(0);
        startFollowing();
    };

    return (
        <>
            <Card
                title={<TermHeading concept={{ key: 'basics.compass' }} />}
                accessory={<FacingReadout rotation={rotation} />}
            >
                <Rose
                    natalStars={natalStars}
                    periodStars={periodStars}
                    rotation={rotation}
                    onDragStart={stopFollowing}
                />
                <RoseLegend stars={[...natalStars, ...periodStars]} />
                <ChipGroup style={styles.controls}>
                    <Chip icon="arrow-up" label={t('northUp')} onPress={handleNorthUp} />
                    <Chip
                        icon={isFollowing ? 'navigate' : 'navigate-outline'}
                        label={t('follow')}
                        isSelected={isFollowing}
                        onPress={isFollowing ? handleNorthUp : handleFollow}
                    />
                </ChipGroup>
            </Card>
            {status === 'denied' && (
                <Banner
                    message={t('heading.denied')}
                    action={{ label: t('heading.openSettings'), onPress: () => void Linking.openSettings() }}
                />
            )}
            {status === 'unavailable' && <Banner message={t('heading.unavailable')} />}
        </>
    );
}

export default memo(RoseCard);
