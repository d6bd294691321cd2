import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import { listNatalColumns } from '@/content/chartColumns';
import { createPillarConcept } from '@/content/concepts';
import type { CurrentChart } from '@/hooks/useCurrentChart';
import { Sizes, Spacing } from '@/Theme';
import { styles } from './CompactChart.styles';

const PARTS = ['stem', 'branch'] as const;

/** A chart's eight characters, sized to fit half a screen. */
function CompactChart({ profile, chart }: CurrentChart) {
    const { t } = useTranslation(['library', 'common']);
    const [width, setWidth] = useState(0);
    const date = t(`row.${profile.calendarType}`, { date: profile.birthDate });
    const time = profile.birthTime ?? t('row.hourUnknown');
    const columns = listNatalColumns(chart.pillars);
    const tileSize = Math.max(
        Sizes.denseTouchTarget,
        Math.min(Sizes.touchTarget, Math.floor(width / columns.length) - Spacing.tight),
    );

    return (
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.summary}>
            <View style={styles.pillars}>
                {columns.map(({ label, pillar }) => (
                    <View key={label} style={styles.pillar}>
                        <TermLabel
                            concept={createPillarConcept(label, profile)}
                            isShort
                            variant="micro"
                            tone="secondary"
                        />
                        {PARTS.map((part) =>
                            pillar ? (
                                <TermTile key={part} kind={part} index={pillar[part]} size={tileSize} />
                            ) : (
                                <View key={part} style={[styles.emptyTile, { width: tileSize, height: tileSize }]}>
                                    <AppText tone="secondary" isDense>
                                        {UNKNOWN_VALUE}
                                    </AppText>
                                </View>
                            ),
                        )}
                    </View>
                ))}
            </View>
            <AppText variant="caption" tone="secondary" style={styles.birth}>
                {`${date}\n${time} · ${t(`common:gender.${profile.gender}`)}`}
            </AppText>
        </View>
    );
}

export default memo(CompactChart);
