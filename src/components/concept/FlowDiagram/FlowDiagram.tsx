import { Fragment } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import { describeValue } from '@/content/characterGroups';
import { useLanguage } from '@/hooks/useLanguage';
import { Sizes } from '@/Theme';
import type { FlowNode } from '@/types/working';
import FlowNodeView from '../FlowNodeView/FlowNodeView';
import { styles } from './FlowDiagram.styles';

const CONNECTOR_ICONS = {
    forward: 'arrow-forward',
    backward: 'arrow-back',
    plus: 'add',
    equals: 'reorder-two',
} as const;

interface FlowDiagramProps {
    nodes: FlowNode[];
}

/** A derivation as a row of tiles joined by arrows. */
export default function FlowDiagram({ nodes }: FlowDiagramProps) {
    const language = useLanguage();
    const description = nodes
        .map(({ caption, value }) => `${caption.replace(/\n/g, ', ')}: ${describeValue(value, language)}`)
        .join('. ');

    return (
        <View accessible role="img" aria-label={description} style={styles.flow}>
            {nodes.map((node, index) => (
                <Fragment key={index}>
                    {index > 0 && (
                        <View style={styles.connector}>
                            {node.connectorLabel !== undefined && (
                                <AppText variant="caption" isDense>
                                    {node.connectorLabel}
                                </AppText>
                            )}
                            <Icon name={CONNECTOR_ICONS[node.connector ?? 'forward']} size={Sizes.smallIcon} />
                        </View>
                    )}
                    <FlowNodeView node={node} />
                </Fragment>
            ))}
        </View>
    );
}
