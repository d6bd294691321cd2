import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { analyseDayPillar, type Gender, type Pillar } from '@/engine';
import { Sizes } from '@/Theme';
import { styles } from './HiddenStemStages.styles';

interface HiddenStemStagesProps {
    pillar: Pillar;
    gender?: Gender;
}

export default function HiddenStemStages({ pillar, gender }: HiddenStemStagesProps) {
    const { t } = useTranslation('dayPillar');

    return (
        <Card title={<TermHeading concept={{ key: 'basics.hiddenStemStages' }} />}>
            <View style={styles.columns}>
                {analyseDayPillar(pillar).hiddenStems.map(({ stem, role }) => (
                    <View key={role} role="group" aria-label={t(`hiddenStemRoles.${role}`)} style={styles.column}>
                        <AppText variant="caption" tone="secondary" isDense style={styles.role}>
                            {t(`hiddenStemRoles.${role}`)}
                        </AppText>
                        <TermTile kind="stem" index={stem} size={Sizes.touchTarget} />
                        <TermLabel
                            concept={createTenGodConcept(pillar.stem, 'stem', stem, gender)}
                            tone="secondary"
                            style={styles.term}
                        />
                        <TermLabel concept={createLifeStageConcept(stem, pillar.branch)} style={styles.term} />
                    </View>
                ))}
            </View>
        </Card>
    );
}
