import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner/Banner';
import { styles } from './PinnedBanner.styles';

/** A `Banner` outside a scrolling body, which therefore needs its own gutters. */
export default function PinnedBanner(bannerProps: ComponentProps<typeof Banner>) {
    return (
        <View style={styles.container}>
            <Banner {...bannerProps} />
        </View>
    );
}
