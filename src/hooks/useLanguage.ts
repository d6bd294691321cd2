import { use } from 'react';
import { I18nContext } from 'react-i18next';
import type { Language } from '@/types/settings';

/** The language in effect, with the `system` setting resolved. */
export function useLanguage(): Language {
    return use(I18nContext).i18n.language as Language;
}
