import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { formatPillar } from '@/content/characters';
import type { PillarsError } from '@/engine';
import { useSetting } from '@/hooks/useSettings';

interface InvalidLinkProps {
    error: PillarsError | { code: 'invalidGender' };
}

export default function InvalidLink({ error }: InvalidLinkProps) {
    const { t } = useTranslation('eightCharacters');
    const router = useRouter();
    const script = useSetting('script');

    function formatError(): string {
        switch (error.code) {
            case 'invalidLength':
            case 'invalidGender':
                return t(`invalidLink.${error.code}`);
            case 'unknownPillar':
                return t('invalidLink.unknownPillar', { text: error.text });
            case 'impossibleMonth':
            case 'impossibleHour':
                return t(`invalidLink.${error.code}`, {
                    basis: formatPillar(error.basis, script),
                    actual: formatPillar(error.actual, script),
                    expected: formatPillar(error.expected, script),
                });
        }
    }

    return (
        <EmptyState icon="alert-circle-outline" title={t('invalidLink.title')} message={formatError()}>
            <Button label={t('invalidLink.pick')} onPress={() => router.replace('/eight-characters')} />
        </EmptyState>
    );
}
