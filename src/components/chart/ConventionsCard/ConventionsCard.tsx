import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { useConventions } from '@/hooks/useSettings';
import FactRow from '../FactRow/FactRow';

export default memo(function ConventionsCard() {
    const { t } = useTranslation(['chart', 'settings']);
    const { twelveStarBasis, ageCounting } = useConventions();

    return (
        <Card
            title={t('conventions.title')}
            accessory={
                <AppText variant="caption" tone="secondary">
                    {t('conventions.note')}
                </AppText>
            }
        >
            <View>
                <FactRow
                    concept={{ key: 'basics.twelveStars' }}
                    value={t(`conventions.twelveStarBasis.${twelveStarBasis}`)}
                />
                <FactRow concept={{ key: 'luck.ageCounting' }} value={t(`settings:ageCounting.${ageCounting}`)} />
            </View>
        </Card>
    );
});
