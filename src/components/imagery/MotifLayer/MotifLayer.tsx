import { Fragment, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ImagerySetting } from '@/engine';
import { createPalette } from '../artwork/palette';
import type { Shape } from '../artwork/shapes';
import type { SceneLayer } from '../composeScene';

interface MotifLayerProps {
    layer: SceneLayer;
    setting: ImagerySetting;
}

export default function MotifLayer({ layer, setting }: MotifLayerProps) {
    const layerId = useId();
    const { motif, x, y, scale, haze, isMirrored } = layer;
    const getColor = createPalette(setting, haze);
    const shapes = motif.filter(({ season }) => season === undefined || season === setting.season);

    const renderShape = ({ path, color, strokeWidth, opacity }: Shape, index: number) => {
        if (Array.isArray(color)) {
            const gradientId = `${layerId}${index}`;
            return (
                <Fragment key={index}>
                    <Defs>
                        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
                            {color.map((name, stopIndex) => (
                                <Stop
                                    key={stopIndex}
                                    offset={stopIndex / (color.length - 1)}
                                    stopColor={getColor(name)}
                                />
                            ))}
                        </LinearGradient>
                    </Defs>
                    <Path d={path} fill={`url(#${gradientId})`} />
                </Fragment>
            );
        }
        return strokeWidth === undefined ? (
            <Path key={index} d={path} fill={getColor(color)} fillOpacity={opacity} />
        ) : (
            <Path
                key={index}
                d={path}
                fill="none"
                stroke={getColor(color)}
                strokeWidth={strokeWidth}
                strokeOpacity={opacity}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        );
    };

    return (
        <G transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})`}>
            {shapes.map(renderShape)}
        </G>
    );
}
