import { requestForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import type { HeadingSensor } from '../HeadingSensor';

export const phoneHeadingSensor: HeadingSensor = {
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    // A feng shui compass reads magnetic north. `trueHeading` is also −1 until the device has a location fix.
    watchHeading: (onHeading, onError) => watchHeadingAsync(({ magHeading }) => onHeading(magHeading), onError),
};
