import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { PILLAR_COLUMN_ORDER, UNKNOWN_VALUE } from '@/Constants';
import { formatDate } from '@/content/dateFormat';
import { BRANCHES, type ComputedChart, computeTangChart, toLunar } from '@/engine';
import { Sizes } from '@/Theme';
import { styles } from './TangStars.styles';

interface TangStarsProps {
    chart: ComputedChart;
}

/** The four Tang stars counted from a chart's lunar birth date. */
export default function TangStars({ chart }: TangStarsProps) {
    const { t } = useTranslation('dayPillar');
    const { year, month, day } = chart.solarBirthDate;
    const lunarDate = toLunar(year, month, day);
    const stars = computeTangChart(lunarDate, chart.pillars.hour?.branch ?? null);

    return (
        <View style={styles.container}>
            <AppText tone="secondary">
                {t(lunarDate.leap ? 'tang.countedFromLeap' : 'tang.countedFrom', { date: formatDate(lunarDate) })}
            </AppText>
            <View style={styles.columns}>
                {PILLAR_COLUMN_ORDER.map((position) => {
                    const branch = stars[position];
                    const label = t(`tang.positions.${position}`);
                    return (
                        <View key={position} role="group" aria-label={label} style={styles.column}>
                            <AppText variant="caption" tone="secondary" isDense>
                                {label}
                            </AppText>
                            {branch === null ? (
                                <AppText tone="secondary" style={styles.unknown}>
                                    {UNKNOWN_VALUE}
                                </AppText>
                            ) : (
                                <>
                                    <TermTile kind="branch" index={branch} size={Sizes.touchTarget} />
                                    <TermLabel concept={{ key: `tangStar.${BRANCHES[branch]}` }} isShort />
                                </>
                            )}
                        </View>
                    );
                })}
            </View>
        </View>
    );
}
