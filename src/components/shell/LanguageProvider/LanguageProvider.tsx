import { useLocales } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createTranslator, resolveLanguage } from '@/content/translator';
import { useAppSelector } from '@/hooks/useAppStore';

interface LanguageProviderProps {
    children: ReactNode;
}

/** Renders nothing until the settings are read, so that the first frame is in the chosen language. */
export default function LanguageProvider({ children }: LanguageProviderProps) {
    const areSettingsLoaded = useAppSelector((state) => state.settings.isLoaded);
    const languageSetting = useAppSelector((state) => state.settings.values.language);
    const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
    const language = resolveLanguage(languageSetting, deviceLanguageCodes);
    const translator = useMemo(() => createTranslator(language), [language]);

    return areSettingsLoaded ? <I18nextProvider i18n={translator}>{children}</I18nextProvider> : null;
}
