import { createInstance, type i18n } from 'i18next';
import { LANGUAGES } from '@/Constants';
import type { Language, Settings } from '@/types/settings';
import * as en from './translations/en';
import * as ko from './translations/ko';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

function isSupportedLanguage(code: string | null): code is Language {
    return LANGUAGES.some((language) => language === code);
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(setting: Settings['language'], deviceLanguageCodes: (string | null)[]): Language {
    return setting === 'system' ? (deviceLanguageCodes.find(isSupportedLanguage) ?? 'en') : setting;
}

export function createTranslator(language: Language): i18n {
    const translator = createInstance();
    void translator.init({
        lng: language,
        resources: { en: { ...en }, ko: { ...ko } },
        defaultNS: 'common',
        initAsync: false,
        showSupportNotice: false,
        // <Text> renders no markup, so HTML escaping would show entities to the user.
        interpolation: { escapeValue: false },
    });
    return translator;
}
