import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Colors } from '@/Theme';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { styles } from './TabBar.styles';

export interface TabDefinition {
    routeName: string;
    label: string;
    icon: IconName;
    activeIcon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
    tabs: TabDefinition[];
    hasLabels?: boolean;
}

export default function TabBar({ tabs, hasLabels, state, navigation, insets }: TabBarProps) {
    const activeRouteName = state.routes[state.index].name;

    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {tabs.map((tab) => {
                    const isActive = tab.routeName === activeRouteName;
                    return (
                        <Touchable
                            key={tab.routeName}
                            role="tab"
                            aria-label={tab.label}
                            aria-selected={isActive}
                            onPress={() => navigation.navigate(tab.routeName)}
                            style={styles.tab}
                        >
                            {isActive ? <Icon name={tab.activeIcon} color={Colors.accent} /> : <Icon name={tab.icon} />}
                            {hasLabels && (
                                <AppText
                                    variant="caption"
                                    tone={isActive ? 'accent' : 'secondary'}
                                    numberOfLines={1}
                                    adjustsFontSizeToFit
                                    isDense
                                >
                                    {tab.label}
                                </AppText>
                            )}
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
