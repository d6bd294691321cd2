import Animated, { FadeInRight } from 'react-native-reanimated';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { Durations } from '@/Theme';
import SearchField, { type SearchFieldProps } from '../SearchField/SearchField';
import { styles } from '../TopBar/TopBar.styles';

const ENTERING_ANIMATION = FadeInRight.duration(Durations.transition);

interface HeaderSearchProps extends SearchFieldProps {
    onClose: () => void;
}

/** The search field that slides in over a `TopBar`'s title. */
export default function HeaderSearch({ onClose, ...fieldProps }: HeaderSearchProps) {
    useHardwareBack(onClose);

    return (
        <Animated.View entering={ENTERING_ANIMATION} style={styles.center}>
            <SearchField autoFocus {...fieldProps} />
        </Animated.View>
    );
}
