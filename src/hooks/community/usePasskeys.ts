import type { Session } from '@contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPasskeyMutation, useStartAddingPasskeyMutation } from '@/store/community/accountApi';
import { useStartPasskeySignInMutation, useVerifyPasskeyMutation } from '@/store/community/signInApi';
import { useServices } from '../useServices';
import { useErrorMessages } from './useErrorMessages';

/** A WebAuthn ceremony: options from the server, the system's prompt, then verification by the server. */
export interface PasskeyCeremony {
    startCeremony: () => void;
    isBusy: boolean;
    errorMessage: string | undefined;
}

function useCeremony(runSteps: () => Promise<void>): PasskeyCeremony {
    const { formatError } = useErrorMessages();
    const [isBusy, setIsBusy] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();

    function startCeremony() {
        setIsBusy(true);
        setErrorMessage(undefined);
        runSteps()
            .catch((error) => setErrorMessage(formatError(error)))
            .finally(() => setIsBusy(false));
    }

    return { startCeremony, isBusy, errorMessage };
}

export function usePasskeySignIn(onVerified: (session: Session) => void): PasskeyCeremony {
    const { passkeys } = useServices();
    const [fetchOptions] = useStartPasskeySignInMutation();
    const [verifyPasskey] = useVerifyPasskeyMutation();

    return useCeremony(async () => {
        const assertion = await passkeys.getCredential(await fetchOptions().unwrap());
        if (assertion) {
            onVerified(await verifyPasskey(assertion).unwrap());
        }
    });
}

export function usePasskeyCreation(onAdded?: () => void): PasskeyCeremony {
    const { t } = useTranslation('account');
    const { passkeys, showToast } = useServices();
    const [fetchOptions] = useStartAddingPasskeyMutation();
    const [addPasskey] = useAddPasskeyMutation();

    return useCeremony(async () => {
        const attestation = await passkeys.createCredential(await fetchOptions().unwrap());
        if (attestation) {
            await addPasskey(attestation).unwrap();
            showToast(t('passkeys.added'));
            onAdded?.();
        }
    });
}
