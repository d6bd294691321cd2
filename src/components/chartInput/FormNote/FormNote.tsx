import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import { Colors, Sizes } from '@/Theme';
import type { GlossaryKey } from '@/types/glossary';
import { styles } from './FormNote.styles';

interface FormNoteProps {
    message: string;
    /** The glossary entry that a press opens. */
    termKey: GlossaryKey;
}

export default function FormNote({ message, termKey }: FormNoteProps) {
    return (
        <TermButton concept={{ key: termKey }} aria-label={message} aria-live="polite" style={styles.note}>
            <Icon name="information-circle-outline" size={Sizes.smallIcon} color={Colors.accent} />
            <AppText style={styles.message}>{message}</AppText>
        </TermButton>
    );
}
