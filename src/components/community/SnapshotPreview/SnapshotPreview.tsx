import type { ChartSnapshot } from '@contract/chartSnapshot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import SnapshotTiles from '../SnapshotTiles/SnapshotTiles';
import { styles } from './SnapshotPreview.styles';

const TILE_SIZE = 36;

interface SnapshotPreviewProps {
    snapshot: ChartSnapshot;
}

/** Shows every field of `snapshot`, and what a reader could infer from them. */
export default function SnapshotPreview({ snapshot: { pillars, gender, name } }: SnapshotPreviewProps) {
    const { t } = useTranslation(['community', 'common']);

    return (
        <>
            <View style={styles.panel}>
                <SnapshotTiles pillars={pillars} size={TILE_SIZE} />
                <View style={styles.fields}>
                    <AppText variant="caption" tone="secondary">
                        {t('common:gender.label')}
                    </AppText>
                    <AppText variant="reading">{t(`common:gender.${gender}`)}</AppText>
                    <AppText variant="caption" tone="secondary">
                        {t('chart.name')}
                    </AppText>
                    <AppText variant="reading">{name ?? t('chart.nameNotShared')}</AppText>
                </View>
            </View>
            <AppText tone="secondary">{t('chart.staysOnDevice')}</AppText>
            <AppText>{t('chart.inferenceNotice')}</AppText>
        </>
    );
}
