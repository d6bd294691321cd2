import Drawing from '@/components/drawing/Drawing/Drawing';
import type { PillarPosition, Stem } from '@/engine';
import StrengthLine from '../StrengthLine/StrengthLine';

const WIDTH = 44;
const HEIGHT = 12;
const CENTRE = { x: WIDTH / 2, y: HEIGHT / 2 };
const END_POINTS = [0, WIDTH].map((x) => ({ x, y: CENTRE.y }));

interface LineSampleProps {
    position: PillarPosition;
    stem: Stem;
}

export default function LineSample({ position, stem }: LineSampleProps) {
    return (
        <Drawing width={WIDTH} height={HEIGHT}>
            <StrengthLine position={position} stem={stem} points={END_POINTS} markerPoints={[CENTRE]} />
        </Drawing>
    );
}
