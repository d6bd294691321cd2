import { memo } from 'react';
import { View } from 'react-native';
import Drawing from '@/components/drawing/Drawing/Drawing';
import AppText from '@/components/ui/AppText/AppText';
import { formatPillar } from '@/content/characters';
import { getImagerySetting, listPillars, type Pillars } from '@/engine';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useSetting } from '@/hooks/useSettings';
import { SCENE_SIZE } from '../artwork/sceneryMotifs';
import { composeScene } from '../composeScene';
import MotifLayer from '../MotifLayer/MotifLayer';
import { styles } from './Scene.styles';

const VIEW_BOX = `0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`;

interface SceneProps {
    pillars: Pillars;
    label: string;
}

/** The chart as one landscape, inscribed with its pillars in columns from the right. */
function Scene({ pillars, label }: SceneProps) {
    const script = useSetting('script');
    const width = useCardWidth(0);
    const height = Math.floor((width * SCENE_SIZE.height) / SCENE_SIZE.width);
    const setting = getImagerySetting(pillars);

    return (
        <View style={styles.scene}>
            <Drawing label={label} width={width} height={height} viewBox={VIEW_BOX}>
                {composeScene(pillars).map((layer, index) => (
                    <MotifLayer key={index} layer={layer} setting={setting} />
                ))}
            </Drawing>
            <View aria-hidden style={styles.inscription}>
                {listPillars(pillars).map(({ label: position, pillar }) => (
                    <AppText key={position} allowFontScaling={false} isBold style={styles.column}>
                        {[...formatPillar(pillar, script)].join('\n')}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

export default memo(Scene);
