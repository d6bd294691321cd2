import { memo } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import type { CompassStar } from '@/content/compassStars';
import DirectionRow from '../DirectionRow/DirectionRow';

interface DirectionListProps {
    title: string;
    /** Where the rose draws these stars. */
    location: string;
    stars: CompassStar[];
    testID: string;
}

/** The legend of the rose, and its text alternative. */
function DirectionList({ title, location, stars, testID }: DirectionListProps) {
    return (
        <Card testID={testID} title={title} accessory={<AppText tone="secondary">{location}</AppText>}>
            <View role="list">
                {stars.map((star) => (
                    <DirectionRow key={star.symbol} star={star} />
                ))}
            </View>
        </Card>
    );
}

export default memo(DirectionList);
