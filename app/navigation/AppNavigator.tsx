import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { AboutScreen } from '@/app/about/AboutScreen';
import { CalendarsScreen } from '@/app/calendars/CalendarsScreen';
import { EventEditorScreen } from '@/app/events/EventEditorScreen';
import { NoteEditorScreen } from '@/app/notes/NoteEditorScreen';
import { PermissionGate } from '@/app/permissions/PermissionGate';
import { SearchScreen } from '@/app/search/SearchScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { AppLifecycle } from '@/app/shell/AppLifecycle';
import { getInertProps } from '@/components/inertProps';
import { useTheme } from '@/components/theme/theme';
import { DialogHost } from '@/components/ui/DialogHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { useOverlays } from '@/stores/overlays';

import { rootNavigation, type StackParams } from './routes';
import { renderInErrorBoundary, ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** Hides the screens from assistive technology while a sheet or dialog covers them. */
function ScreenLayer({ children }: { children: ReactNode }) {
  const isCovered = useOverlays(({ overlayIds }) => overlayIds.length > 0);
  return (
    <View role="main" collapsable={false} style={styles.screenLayer} {...getInertProps(isCovered)}>
      {children}
    </View>
  );
}

export function AppNavigator() {
  const { isDark, backgroundGradient } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: backgroundGradient[0] },
    }),
    [isDark, backgroundGradient],
  );
  useEffect(() => hideSplashScreen(), []);

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {/* Portal.Host renders sheets and dialogs outside the boundary of their screen. */}
      <ScreenErrorBoundary>
        <Portal.Host>
          <ScreenLayer>
            <PermissionGate>
              <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={renderInErrorBoundary}
              >
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="EventEditor" component={EventEditorScreen} />
                <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
                <Stack.Screen name="Calendars" component={CalendarsScreen} />
                <Stack.Screen name="Search" component={SearchScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
              </Stack.Navigator>
              <AppLifecycle />
            </PermissionGate>
            <SnackbarHost />
          </ScreenLayer>
          <DialogHost />
        </Portal.Host>
      </ScreenErrorBoundary>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screenLayer: { flex: 1 } });
