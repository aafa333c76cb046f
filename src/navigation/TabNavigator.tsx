import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconGlyph } from '@/components';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { RecordingsScreen } from '@/screens/recordings/RecordingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';
import { ClipBanner } from '@/screens/voice/pushToTalk/ClipBanner';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { usePendingConversation } from './usePendingConversation';
import { usePendingInviteLink } from './usePendingInviteLink';

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, Glyph: IconGlyph): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} /> };
}

/** Removes the bottom inset from a tab's screen, because the tab bar covers it. */
function TabScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  usePendingConversation();
  usePendingInviteLink();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      tabBar={(props) => (
        <>
          <ClipBanner />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={createTabOptions(t('chats.title'), MessageCircle)}
      />
      <Tab.Screen
        name="Recordings"
        component={RecordingsScreen}
        options={createTabOptions(t('recordings.title'), AudioLines)}
      />
      <Tab.Screen
        name="Vault"
        component={VaultScreen}
        options={createTabOptions(t('vault.title'), LockKeyhole)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), Settings)}
      />
    </Tab.Navigator>
  );
}
