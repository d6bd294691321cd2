import { useTranslation } from 'react-i18next';
import type { Wording } from '@/content/working/wording';
import { useLanguage } from './useLanguage';
import { useSetting } from './useSettings';

export function useWording(): Wording {
    const { t } = useTranslation('concept');
    return { t, language: useLanguage(), script: useSetting('script') };
}
