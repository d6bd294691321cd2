import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import Tile from '@/components/terms/Tile/Tile';
import Card from '@/components/ui/Card/Card';
import { styles as scrollBodyStyles } from '@/components/ui/ScrollBody/ScrollBody.styles';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatPillarReading, getCharacterKey } from '@/content/characters';
import { getSexagenaryIndex, SEXAGENARY_CYCLE, STEMS } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { Sizes } from '@/Theme';
import { styles } from './DayPillarGrid.styles';

/** The sixty day pillars, one card for each day stem. */
export default function DayPillarGrid() {
    const { t } = useTranslation('study');
    const language = useLanguage();
    const router = useRouter();

    return (
        <FlatList
            data={[...STEMS]}
            keyExtractor={(hanja) => hanja}
            initialNumToRender={5}
            contentContainerStyle={scrollBodyStyles.content}
            renderItem={({ index: stem }) => (
                <Card title={<TermHeading concept={{ key: getCharacterKey('stem', stem) }} />}>
                    <View style={styles.row}>
                        {SEXAGENARY_CYCLE.filter((pillar) => pillar.stem === stem).map((pillar) => (
                            <Touchable
                                key={pillar.branch}
                                aria-label={t('dayPillar.title', { reading: formatPillarReading(pillar, language) })}
                                onPress={() => router.navigate(`/day-pillar/${getSexagenaryIndex(pillar)}`)}
                                style={styles.cell}
                            >
                                <Tile kind="stem" index={stem} size={Sizes.rowTile} />
                                <Tile kind="branch" index={pillar.branch} size={Sizes.rowTile} />
                            </Touchable>
                        ))}
                    </View>
                </Card>
            )}
        />
    );
}
