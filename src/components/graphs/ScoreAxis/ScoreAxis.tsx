import { memo } from 'react';
import { View } from 'react-native';
import Anchored from '@/components/drawing/Anchored/Anchored';
import AppText from '@/components/ui/AppText/AppText';
import { SCORE_TICKS, toPlotY } from '../graphLayout';

export const SCORE_AXIS_WIDTH = 20;

const TICK_HEIGHT = 20;

function ScoreAxis() {
    return (
        <View aria-hidden style={{ width: SCORE_AXIS_WIDTH }}>
            {SCORE_TICKS.map((score) => (
                <Anchored
                    key={score}
                    centre={{ x: SCORE_AXIS_WIDTH / 2, y: toPlotY(score) }}
                    width={SCORE_AXIS_WIDTH}
                    height={TICK_HEIGHT}
                >
                    <AppText variant="caption" tone="secondary" isDense>
                        {score}
                    </AppText>
                </Anchored>
            ))}
        </View>
    );
}

export default memo(ScoreAxis);
