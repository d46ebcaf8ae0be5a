import { Tabs } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, TEXT_STYLES, TYPOGRAPHY, useColors } from '@/ui';
import { renderScreenLayout } from './covered-screens';

const TAB_ICON_AREA_HEIGHT = 40;
const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'history', title: 'History', icon: Clock },
  { name: 'chats', title: 'Chat', icon: MessageCircle },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabLayout(): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Tabs
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarActiveBackgroundColor: colors.primarySoft,
        tabBarStyle: {
          height: TAB_ICON_AREA_HEIGHT + TYPOGRAPHY.label.lineHeight * fontScale + useSafeAreaInsets().bottom,
        },
        tabBarLabelStyle: { ...TEXT_STYLES.label, fontSize: 12 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={icon} color={focused ? 'primary' : 'textMuted'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
