import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PillarTiles from '@/components/terms/PillarTiles/PillarTiles';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import type { ChartResult } from '@/hooks/useChartResults';
import { Colors, FontSizes } from '@/Theme';
import { styles } from './ChartSummary.styles';

const TILE_SIZE = 36;

/** The no-break space keeps a wrapped line from starting with the dot. */
const SEPARATOR = '\u00A0· ';

type ChartSummaryProps = ChartResult;

/** The content of a row: name, birth, gender and day pillar. */
function ChartSummary({ entry: { profile, dayPillar }, noteExcerpt }: ChartSummaryProps) {
    const { t } = useTranslation(['library', 'common']);
    const date = t(`row.${profile.calendarType}`, { date: profile.birthDate });
    const birth = profile.birthTime === null ? [date, t('row.hourUnknown')] : [`${date} ${profile.birthTime}`];

    return (
        <View style={styles.summary}>
            <View style={styles.text}>
                <View style={styles.line}>
                    <AppText variant="subtitle" numberOfLines={2} style={styles.shrinking}>
                        {profile.name}
                    </AppText>
                    {profile.favourite && (
                        <View role="img" aria-label={t('row.favourite')}>
                            <Icon name="star" size={FontSizes.body} color={Colors.accent} />
                        </View>
                    )}
                </View>
                <AppText tone="secondary">{[...birth, t(`common:gender.${profile.gender}`)].join(SEPARATOR)}</AppText>
                {noteExcerpt !== undefined && (
                    <View style={styles.line}>
                        <Icon name="document-text-outline" size={FontSizes.body} />
                        <AppText numberOfLines={1} style={styles.shrinking}>
                            {noteExcerpt}
                        </AppText>
                    </View>
                )}
            </View>
            <PillarTiles pillar={dayPillar} size={TILE_SIZE} />
        </View>
    );
}

export default memo(ChartSummary);
