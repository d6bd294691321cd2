import { memo } from 'react';
import Drawing from '@/components/drawing/Drawing/Drawing';
import type { PillarPosition } from '@/engine';
import StrengthLine from '../StrengthLine/StrengthLine';

const WIDTH = 44;
const HEIGHT = 12;
const CENTRE = { x: WIDTH / 2, y: HEIGHT / 2 };
const END_POINTS = [0, WIDTH].map((x) => ({ x, y: CENTRE.y }));

interface LineSampleProps {
    position: PillarPosition;
}

export default memo(function LineSample({ position }: LineSampleProps) {
    return (
        <Drawing width={WIDTH} height={HEIGHT}>
            <StrengthLine position={position} points={END_POINTS} markerPoints={[CENTRE]} />
        </Drawing>
    );
});
