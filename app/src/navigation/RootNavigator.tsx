import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
import { accountScreens } from '../account/navigation';
import { alertScreens } from '../alerts/navigation';
import { exportScreens } from '../export/navigation';
import { offlineScreens } from '../offline/navigation';
import { ProvincePickerScreen } from '../onboarding/ProvincePickerScreen';
import { prospectingScreens } from '../prospecting/navigation';
import { savedItemScreens } from '../saved-items/navigation';
import { settingsScreens } from '../settings/navigation';
import { currentProvinceAtom } from '../state/province';
import { useTheme } from '../ui/theme';
import { workTrackerScreens } from '../work-tracker/navigation';
import type { ScreenDefinitions } from './definitions';
import type { FeatureScreenParams, RootStackParams } from './params';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const FEATURE_SCREENS: ScreenDefinitions<FeatureScreenParams> = {
  ...accountScreens,
  ...alertScreens,
  ...exportScreens,
  ...offlineScreens,
  ...prospectingScreens,
  ...savedItemScreens,
  ...settingsScreens,
  ...workTrackerScreens,
};

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const hasProvince = useAtomValue(currentProvinceAtom) !== null;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        initialRouteName={hasProvince ? 'Tabs' : 'ProvincePicker'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="ProvincePicker" component={ProvincePickerScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(FEATURE_SCREENS).map(([name, { component, isModal }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof FeatureScreenParams}
            component={component as ComponentType}
            options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
