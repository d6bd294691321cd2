import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { type Gender, getLuckDirection, listMajorLuckPillars, type Pillars } from '@/engine';
import { styles } from './MajorLuckOrder.styles';

const TILE_SIZE = 36;

interface MajorLuckOrderProps {
    pillars: Pillars;
    gender: Gender;
}

export default function MajorLuckOrder({ pillars, gender }: MajorLuckOrderProps) {
    const { t } = useTranslation('eightCharacters');
    const dayStem = pillars.day.stem;
    const direction = getLuckDirection(pillars.year, gender);

    return (
        <Card
            title={<TermHeading concept={{ key: 'luck.major' }} />}
            accessory={<TermChip concept={{ key: 'luck.direction' }} label={t(`luck.${direction}`)} />}
        >
            <View role="list" aria-label={t('luck.order')} style={styles.grid}>
                {listMajorLuckPillars(pillars, gender).map((pillar, index) => (
                    <View key={index} role="listitem" style={styles.cell}>
                        <AppText variant="caption" tone="secondary" isDense>
                            {index + 1}
                        </AppText>
                        <TermTile kind="stem" index={pillar.stem} size={TILE_SIZE} />
                        <TermTile kind="branch" index={pillar.branch} size={TILE_SIZE} />
                        <TermLabel
                            concept={createTenGodConcept(dayStem, 'stem', pillar.stem, gender)}
                            variant="caption"
                            style={styles.tenGod}
                        />
                        <TermLabel
                            concept={createLifeStageConcept(dayStem, pillar.branch)}
                            isShort
                            variant="caption"
                            tone="secondary"
                        />
                    </View>
                ))}
            </View>
            <AppText tone="secondary">{t('luck.note')}</AppText>
        </Card>
    );
}
