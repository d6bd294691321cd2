import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import PillarTiles from '@/components/terms/PillarTiles/PillarTiles';
import { formatPillarReading } from '@/content/characters';
import { formatOtherNames } from '@/content/glossary';
import { formatPillarHanja, getPillarByIndex } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { Sizes } from '@/Theme';
import StudyRow from '../StudyRow/StudyRow';

interface DayPillarRowProps {
    sexagenaryIndex: number;
}

export default memo(function DayPillarRow({ sexagenaryIndex }: DayPillarRowProps) {
    const { t } = useTranslation('study');
    const language = useLanguage();
    const router = useRouter();
    const pillar = getPillarByIndex(sexagenaryIndex);
    const readings = { en: formatPillarReading(pillar, 'en'), ko: formatPillarReading(pillar, 'ko') };

    return (
        <StudyRow
            testID={`dayPillar:${sexagenaryIndex}`}
            title={readings[language]}
            otherNames={formatOtherNames({ hanja: formatPillarHanja(pillar), title: readings }, language)}
            category={t('dayPillar.category')}
            tiles={<PillarTiles pillar={pillar} size={Sizes.rowTile} />}
            onPress={() => router.navigate(`/day-pillar/${sexagenaryIndex}`)}
        />
    );
});
