jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// React Native's own mock never reports the end of a dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
    __esModule: true,
    default: class Modal extends jest.requireActual('react-native/jest/mocks/Modal').default {
        componentDidUpdate(previousProps) {
            if (previousProps.visible && !this.props.visible) {
                this.props.onDismiss?.();
            }
        }
    },
}));

// The library's own mock of RectButton drops its children.
jest.mock('react-native-gesture-handler', () => ({
    ...jest.requireActual('react-native-gesture-handler'),
    RectButton: jest.requireActual('react-native').Pressable,
}));
