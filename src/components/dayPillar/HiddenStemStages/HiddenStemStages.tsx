import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { createHiddenStemsConcept, createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { analyseDayPillar, type Gender, type Pillar } from '@/engine';
import { Sizes } from '@/Theme';
import { styles } from './HiddenStemStages.styles';

interface HiddenStemStagesProps {
    pillar: Pillar;
    gender?: Gender;
}

export default function HiddenStemStages({ pillar, gender }: HiddenStemStagesProps) {
    const { t } = useTranslation('dayPillar');
    const hiddenStemsConcept = createHiddenStemsConcept(pillar.stem, pillar.branch, gender);

    return (
        <Card title={<TermHeading concept={{ key: 'basics.hiddenStemStages' }} />}>
            <View style={styles.columns}>
                {analyseDayPillar(pillar).hiddenStems.map(({ stem, role }) => (
                    <View key={role} role="group" aria-label={t(`hiddenStemRoles.${role}`)} style={styles.column}>
                        <TermButton
                            concept={hiddenStemsConcept}
                            aria-label={t(`hiddenStemRoles.${role}`)}
                            style={styles.role}
                        >
                            <AppText variant="caption" tone="secondary" isDense>
                                {t(`hiddenStemRoles.${role}`)}
                            </AppText>
                        </TermButton>
                        <TermTile kind="stem" index={stem} size={Sizes.touchTarget} />
                        <TermLabel
                            concept={createTenGodConcept(pillar.stem, 'stem', stem, gender)}
                            tone="secondary"
                            variant="caption"
                            style={styles.term}
                        />
                        <TermLabel concept={createLifeStageConcept(stem, pillar.branch)} style={styles.term} />
                    </View>
                ))}
            </View>
        </Card>
    );
}
