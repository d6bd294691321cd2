import Button from '@/components/ui/Button/Button';
import Field from '@/components/ui/Field/Field';
import type { PasskeyCeremony } from '@/hooks/community/usePasskeys';
import { useServices } from '@/hooks/useServices';

interface PasskeyButtonProps {
    label: string;
    variant: 'primary' | 'secondary';
    ceremony: PasskeyCeremony;
}

/** Renders nothing where passkeys are not supported. */
export default function PasskeyButton({ label, variant, ceremony }: PasskeyButtonProps) {
    const { passkeys } = useServices();

    return passkeys.isSupported() ? (
        <Field error={ceremony.errorMessage}>
            <Button
                label={label}
                variant={variant}
                icon="finger-print"
                isBusy={ceremony.isBusy}
                onPress={ceremony.startCeremony}
            />
        </Field>
    ) : null;
}
