import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import { ORIGIN, traceArc, traceLine } from '@/components/drawing/geometry';
import { CompassColors } from '@/Theme';
import { ROSE_RADII, type RoseArc, type RoseLayout } from '../roseLayout';

function traceSpan({ bearing, arcDegrees }: RoseArc, radius: number): string {
    return traceArc(ORIGIN, radius, bearing - arcDegrees / 2, bearing + arcDegrees / 2);
}

interface RoseMarksProps {
    layout: RoseLayout;
}

/** The arcs of the stars that cover several mountains, and the line from each period badge to its target. */
export default function RoseMarks({ layout }: RoseMarksProps) {
    const leaders = layout.badges.flatMap(({ target, centre }) => (target ? [traceLine([target, centre])] : []));

    return (
        <>
            {layout.arcs.map((arc) => (
                <Fragment key={arc.star.symbol}>
                    <Path
                        d={traceSpan(arc, ROSE_RADII.mountains)}
                        fill="none"
                        stroke={CompassColors.period}
                        strokeOpacity={0.13}
                        strokeWidth={ROSE_RADII.ringOuter - ROSE_RADII.ringInner}
                    />
                    <Path d={traceSpan(arc, arc.radius)} fill="none" stroke={CompassColors.period} strokeWidth={2.2} />
                </Fragment>
            ))}
            {leaders.length > 0 && <Path d={leaders.join('')} stroke={CompassColors.period} />}
        </>
    );
}
