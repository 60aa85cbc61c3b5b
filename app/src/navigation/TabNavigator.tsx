import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Search from 'lucide-react-native/icons/search';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlertEffects } from '../alerts/AlertEffects';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { panelStackAtom } from '../map/map-panels';
import { MapScreen } from '../map/MapScreen';
import { SavedScreen } from '../saved-items/SavedScreen';
import { SearchScreen } from '../search/SearchScreen';
import { Icon, type IconComponent } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createUseStyles, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './params';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { ToolsScreen } from './ToolsScreen';
import { useDeepLinks } from './use-deep-links';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Map: MapIcon,
  Search,
  Saved: Bookmark,
  Alerts: Bell,
  Tools: Pickaxe,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const hasOpenPanel = useAtomValue(panelStackAtom).length > 0;
  // A panel's sheet takes the bottom of the screen.
  if (hasOpenPanel && state.routes[state.index]?.name === 'Map') return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[name as keyof TabParams]} size={23} color={color} />
            <Text
              variant="small"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  useDeepLinks();
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Search" component={SearchScreen} />
        <Tabs.Screen name="Saved" component={SavedScreen} />
        <Tabs.Screen name="Alerts" component={AlertsScreen} />
        <Tabs.Screen name="Tools" component={ToolsScreen} />
      </Tabs.Navigator>
      <AlertEffects />
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
