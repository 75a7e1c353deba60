// One native stack, whose screens are chosen by the sign-in state.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/useAppStore';
import SignInScreen from '../screens/auth/SignInScreen';
import StartupScreen from '../screens/auth/StartupScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import RideDetailScreen from '../screens/history/RideDetailScreen';
import ConnectionScreen from '../screens/imports/ConnectionScreen';
import ImportJobScreen from '../screens/imports/ImportJobScreen';
import ImportScreen from '../screens/imports/ImportScreen';
import HomeMapScreen from '../screens/map/HomeMapScreen';
import ProgressScreen from '../screens/progress/ProgressScreen';
import TileExportScreen from '../screens/progress/TileExportScreen';
import RideScreen from '../screens/ride/RideScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import AppearanceScreen from '../screens/settings/AppearanceScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import FeedbackLogScreen from '../screens/settings/FeedbackLogScreen';
import FeedbackScreen from '../screens/settings/FeedbackScreen';
import GoalScreen from '../screens/settings/GoalScreen';
import LanguageScreen from '../screens/settings/LanguageScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import UnitsScreen from '../screens/settings/UnitsScreen';
import { selectIsSessionOpen } from '../store/selectors/settings';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export default function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const startup = useAppSelector(state => state.device.startup);
  const isSessionOpen = useAppSelector(selectIsSessionOpen);
  if (startup !== 'complete') {
    return <StartupScreen hasFailed={startup === 'failed'} />;
  }
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSessionOpen ? (
          <>
            <Stack.Screen name="Map" component={HomeMapScreen} />
            <Stack.Screen
              name="Ride"
              component={RideScreen}
              options={{ animation: 'fade_from_bottom', gestureEnabled: false }}
            />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="RideDetail" component={RideDetailScreen} />
            <Stack.Screen name="Routes" component={RoutesScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ImportJob" component={ImportJobScreen} />
            <Stack.Screen name="Connection" component={ConnectionScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="TileExport" component={TileExportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Units" component={UnitsScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="FeedbackLog" component={FeedbackLogScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
