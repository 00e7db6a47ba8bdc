import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './TabBar.styles';
import { TabBarItem } from './TabBarItem';

/** The `tabBar` of a bottom-tab navigator. Reads the options `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[
        styles.tabBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;

        function handlePress() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <TabBarItem
            badgeCount={Number(options.tabBarBadge ?? 0)}
            isSelected={isSelected}
            key={route.key}
            label={options.title ?? route.name}
            onPress={handlePress}
            renderIcon={options.tabBarIcon}
          />
        );
      })}
    </View>
  );
}
