import Button from '@/components/ui/Button/Button';
import { styles } from './FloatingButton.styles';

interface FloatingButtonProps {
    label: string;
    onPress: () => void;
}

/** The add button over a list. Give the list's content `styles.clearance`. */
export default function FloatingButton({ label, onPress }: FloatingButtonProps) {
    return <Button label={label} icon="add" onPress={onPress} style={styles.button} />;
}
