import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BirthdaysScreen } from '@/app/birthdays/BirthdaysScreen';
import { HolidaysScreen } from '@/app/holidays/HolidaysScreen';
import { MoonScreen } from '@/app/moon/MoonScreen';
import { NotesScreen } from '@/app/notes/NotesScreen';
import { SchoolHolidaysScreen } from '@/app/schoolHolidays/SchoolHolidaysScreen';
import { WeekScreen } from '@/app/week/WeekScreen';
import { Icon } from '@/components/common/Icon';
import { getInertProps } from '@/components/inertProps';
import { Background } from '@/components/ui/Background';
import { TabBar } from '@/components/ui/TabBar';

import type { TabParams } from './routes';
import { renderInErrorBoundary } from './ScreenErrorBoundary';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Week', component: WeekScreen, icon: 'book-open-variant-outline', testID: 'tab-week' },
  {
    name: 'Birthdays',
    component: BirthdaysScreen,
    icon: 'cake-variant-outline',
    testID: 'tab-birthdays',
  },
  {
    name: 'Holidays',
    component: HolidaysScreen,
    icon: 'flag-variant-outline',
    testID: 'tab-holidays',
  },
  {
    name: 'SchoolHolidays',
    component: SchoolHolidaysScreen,
    icon: 'school-outline',
    testID: 'tab-school-holidays',
  },
  { name: 'Moon', component: MoonScreen, icon: 'weather-night', testID: 'tab-moon' },
  { name: 'Notes', component: NotesScreen, icon: 'note-text-outline', testID: 'tab-notes' },
] as const;

/** Scenes are transparent, and a browser keeps drawing the inactive ones behind the active one. */
function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View
      collapsable={false}
      style={{ flex: 1, opacity: isFocused ? 1 : 0 }}
      {...getInertProps(!isFocused)}
    >
      {children}
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Background>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={(props) => <TabScene>{renderInErrorBoundary(props)}</TabScene>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      >
        {TABS.map(({ name, component, icon, testID }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarButtonTestID: testID,
              tabBarIcon: ({ focused, size }) => (
                <Icon name={icon} size={size} tone={focused ? 'text' : 'textSecondary'} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
    </Background>
  );
}
