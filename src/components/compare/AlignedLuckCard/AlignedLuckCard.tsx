import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { formatYearRange } from '@/content/yearRange';
import { type AlignedLuckSpan, alignMajorLuck, findLuckAt, YEARS_PER_PERIOD } from '@/engine';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useNow } from '@/hooks/useNow';
import type { ComparedCharts, ComparedSide } from '@/types/comparedCharts';
import AlignedPeriod from '../AlignedPeriod/AlignedPeriod';
import { styles } from './AlignedLuckCard.styles';

const PERIOD_HEIGHT = 60;

/** Two columns of major luck periods on one axis of calendar years. */
function AlignedLuckCard(charts: ComparedCharts) {
    const { t } = useTranslation('compare');
    const periodHeight = PERIOD_HEIGHT * useDenseFontScale();
    const currentYear = findLuckAt(charts.first.chart, useNow()).yearly.year;
    const spans = alignMajorLuck(charts.first.chart.daewoon, charts.second.chart.daewoon);
    const currentSpan = spans.find(({ startYear, endYear }) => startYear <= currentYear && currentYear <= endYear);

    /** The other chart splits a period into at most two spans, so each period adds up to `periodHeight`. */
    function getSpanHeight({ startYear, endYear }: AlignedLuckSpan): number {
        return endYear - startYear + 1 === YEARS_PER_PERIOD ? periodHeight : periodHeight / 2;
    }

    function renderPeriods(side: ComparedSide) {
        const { profile, chart } = charts[side];
        const paddingTop = spans
            .filter(({ startYear }) => startYear < chart.daewoon[0].startYear)
            .reduce((sum, span) => sum + getSpanHeight(span), 0);
        return (
            <View
                role="group"
                aria-label={t('luck.ofChart', { name: profile.name })}
                style={[styles.periods, { paddingTop }]}
            >
                {chart.daewoon.map((period) => (
                    <AlignedPeriod
                        key={period.index}
                        birth={profile}
                        period={period}
                        height={periodHeight}
                        isCurrent={period === currentSpan?.[side]}
                    />
                ))}
            </View>
        );
    }

    return (
        <Card title={<TermHeading concept={{ key: 'luck.major' }} label={t('luck.aligned')} />}>
            <AppText variant="caption" tone="secondary">
                {t('luck.yearBoundary')}
            </AppText>
            <View style={styles.timeline}>
                {renderPeriods('first')}
                <View>
                    {spans.map((span) => (
                        <View
                            key={span.startYear}
                            style={[
                                styles.span,
                                span === currentSpan && styles.currentSpan,
                                { height: getSpanHeight(span) },
                            ]}
                        >
                            {span === currentSpan && (
                                <AppText variant="micro" isBold isDense style={styles.currentText}>
                                    {t('now')}
                                </AppText>
                            )}
                            <AppText
                                variant="caption"
                                tone="secondary"
                                isDense
                                style={span === currentSpan && styles.currentText}
                            >
                                {formatYearRange(span.startYear, span.endYear)}
                            </AppText>
                        </View>
                    ))}
                </View>
                {renderPeriods('second')}
            </View>
        </Card>
    );
}

export default memo(AlignedLuckCard);
