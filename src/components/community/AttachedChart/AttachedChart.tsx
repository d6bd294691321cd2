import type { ChartSnapshot } from '@contract/chartSnapshot';
import { useRouter } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import PillarBoard from '@/components/chart/PillarBoard/PillarBoard';
import StarList from '@/components/chart/StarList/StarList';
import ListRow from '@/components/ui/ListRow/ListRow';
import { formatPillar } from '@/content/characters';
import { analysePillars } from '@/engine';
import { useConventions } from '@/hooks/useSettings';
import { styles } from './AttachedChart.styles';

interface AttachedChartProps {
    snapshot: ChartSnapshot;
}

export default memo(function AttachedChart({ snapshot: { pillars, gender, name } }: AttachedChartProps) {
    const { t } = useTranslation(['community', 'common']);
    const router = useRouter();
    const conventions = useConventions();
    const analysis = useMemo(() => analysePillars(pillars, gender, conventions), [pillars, gender, conventions]);

    function handleOpen() {
        const characters = [pillars.year, pillars.month, pillars.day, pillars.hour]
            .map((pillar) => (pillar ? formatPillar(pillar, 'hanja') : ''))
            .join('');
        router.navigate({ pathname: '/eight-characters', params: { pillars: characters, gender } });
    }

    return (
        <>
            <ListRow
                role="link"
                icon="grid-outline"
                title={`${name ?? t('chart.attached')} · ${t(`common:gender.${gender}`)}`}
                value={t('chart.open')}
                onPress={handleOpen}
                style={styles.heading}
            />
            <PillarBoard analysis={analysis} />
            <StarList analysis={analysis} />
        </>
    );
});
