import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import { usePasskeyCreation } from '@/hooks/community/usePasskeys';
import PasskeyButton from '../PasskeyButton/PasskeyButton';
import StepHeading from '../StepHeading/StepHeading';

interface PasskeyOfferProps {
    onDone: () => void;
}

export default function PasskeyOffer({ onDone }: PasskeyOfferProps) {
    const { t } = useTranslation('account');
    const creation = usePasskeyCreation(onDone);

    return (
        <>
            <StepHeading icon="finger-print" title={t('passkeys.offerTitle')} message={t('passkeys.description')} />
            <Card>
                <PasskeyButton label={t('passkeys.add')} variant="primary" ceremony={creation} />
                <Button label={t('passkeys.decline')} variant="secondary" onPress={onDone} />
            </Card>
        </>
    );
}
