export interface HeadingSubscription {
    remove: () => void;
}

export interface HeadingSensor {
    /** May show the system's permission dialog. Resolves to whether the heading may be read. */
    requestPermission: () => Promise<boolean>;
    /** `onHeading` receives the direction of the device's top edge, in degrees clockwise from magnetic north. */
    watchHeading: (onHeading: (degrees: number) => void, onError: () => void) => Promise<HeadingSubscription>;
}
