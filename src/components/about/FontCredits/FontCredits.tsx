import fontLicences from '@assets/data/fontLicences.json';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Disclosure from '@/components/ui/Disclosure/Disclosure';

export default function FontCredits() {
    const { t } = useTranslation('about');

    return (
        <Card title={t('fonts.title')}>
            <AppText tone="secondary">{t('fonts.body')}</AppText>
            {fontLicences.map(({ font, paragraphs }) => (
                <Disclosure key={font} title={t('fonts.licence', { font })} isNested>
                    <AppText accessibilityLanguage="en">{paragraphs.join('\n\n')}</AppText>
                </Disclosure>
            ))}
        </Card>
    );
}
