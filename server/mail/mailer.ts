import type { Language } from '@contract/common';

interface SignInMail {
    email: string;
    code: string;
    language?: Language;
}

export interface Mailer {
    /** A rejection is logged, so its message holds neither the address nor the code. */
    sendSignInCode(mail: SignInMail): Promise<void>;
}
