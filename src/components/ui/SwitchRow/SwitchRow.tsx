import ListRow from '../ListRow/ListRow';
import SwitchTrack from '../SwitchTrack/SwitchTrack';

interface SwitchRowProps {
    title: string;
    description?: string;
    value: boolean;
    disabled?: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large touch target and one screen reader stop. */
export default function SwitchRow({ title, description, value, disabled, onChange }: SwitchRowProps) {
    return (
        <ListRow
            role="switch"
            aria-label={title}
            aria-checked={value}
            accessibilityHint={description}
            title={title}
            description={description}
            disabled={disabled}
            onPress={() => onChange(!value)}
            accessory={<SwitchTrack value={value} />}
        />
    );
}
