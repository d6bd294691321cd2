import type { Language } from '@contract/common';
import { SIGN_IN_CODE } from '@contract/limits';

const TEXTS: Record<Language, { subject: string; introduction: string; notice: string }> = {
    en: {
        subject: 'Gidung sign-in code',
        introduction: 'Enter this code in Gidung to sign in.',
        notice: `It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
    },
    ko: {
        subject: '기둥 로그인 인증번호',
        introduction: '기둥 앱에 아래 인증번호를 입력해 주세요.',
        notice: `${SIGN_IN_CODE.lifetimeMinutes}분 동안 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시하셔도 됩니다.`,
    },
};

const CODE_STYLE = 'font: bold 32px monospace; letter-spacing: 4px; user-select: all';

/** The code stands alone and unbroken on its line, so that one long press selects it and autofill detects it. */
export function composeSignInMessage(code: string, language: Language | undefined) {
    const texts = language ? [TEXTS[language]] : [TEXTS.ko, TEXTS.en];
    const introductions = texts.map((text) => text.introduction);
    const notices = texts.map((text) => text.notice);
    return {
        subject: `${texts.map((text) => text.subject).join(' / ')}: ${code}`,
        text: `${introductions.join('\n')}\n\n${code}\n\n${notices.join('\n')}\n`,
        html: `<p>${introductions.join('<br>')}</p>\n<p style="${CODE_STYLE}">${code}</p>\n<p>${notices.join('<br>')}</p>\n`,
    };
}
