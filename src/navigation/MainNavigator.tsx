import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CallPresenter } from '@/screens/call/CallPresenter';
import { CallScreen } from '@/screens/call/CallScreen';
import { BackupCodeScreen } from '@/screens/backup/BackupCodeScreen';
import { BackupPassphraseScreen } from '@/screens/backup/BackupPassphraseScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { ContactDetailsScreen } from '@/screens/contacts/ContactDetailsScreen';
import { ConversationScreen } from '@/screens/conversation/ConversationScreen';
import { LinkDesktopScreen } from '@/screens/desktops/LinkDesktopScreen';
import { LinkedDesktopsScreen } from '@/screens/desktops/LinkedDesktopsScreen';
import { AcceptInviteScreen } from '@/screens/invites/AcceptInviteScreen';
import { EnterInviteScreen } from '@/screens/invites/EnterInviteScreen';
import { InviteScreen } from '@/screens/invites/InviteScreen';
import { ScanInviteScreen } from '@/screens/invites/ScanInviteScreen';
import { SendMediaScreen } from '@/screens/media/sending/SendMediaScreen';
import { MediaViewerScreen } from '@/screens/media/viewer/MediaViewerScreen';
import { ReachabilityScreen } from '@/screens/reachability/ReachabilityScreen';
import { ScreenSharePresenter } from '@/screens/screenShare/ScreenSharePresenter';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { BlockedContactsScreen } from '@/screens/settings/BlockedContactsScreen';
import { IdentityScreen } from '@/screens/settings/IdentityScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { SharedAlbumScreen } from '@/screens/sharedMedia/SharedAlbumScreen';
import { SharedFilesScreen } from '@/screens/sharedMedia/SharedFilesScreen';
import { ContactStorageScreen, StorageScreen } from '@/screens/storage/StorageScreen';
import { ChangeVaultPinScreen } from '@/screens/vault/settings/ChangeVaultPinScreen';
import { VaultBiometricsScreen } from '@/screens/vault/settings/VaultBiometricsScreen';
import { VaultPinScreen } from '@/screens/vault/settings/VaultPinScreen';
import { VaultNoteScreen } from '@/screens/vault/VaultNoteScreen';
import { PushToTalkScreen } from '@/screens/voice/pushToTalk/PushToTalkScreen';

import { RouteReporter } from './RouteReporter';
import type { MainRoutes } from './routes';
import { StackScreenLayout } from './StackScreenLayout';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MainRoutes>();

/**
 * The screens of a phone that has an identity. Metro inlines each import at its first use, so
 * `getComponent` defers the evaluation of a screen's module until the screen opens.
 */
export function MainNavigator(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        screenOptions={stackOptions}
        layout={({ state, navigation, children }) => (
          <ScreenSharePresenter>
            <RouteReporter route={state.routes[state.index]} />
            <CallPresenter
              navigation={navigation}
              isCallScreenOpen={state.routes[state.index]?.name === 'Call'}
            >
              {children}
            </CallPresenter>
          </ScreenSharePresenter>
        )}
        screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Conversation" getComponent={() => ConversationScreen} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="Call" getComponent={() => CallScreen} />
        <Stack.Screen name="SendMedia" getComponent={() => SendMediaScreen} />
        <Stack.Screen
          name="MediaViewer"
          getComponent={() => MediaViewerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="ContactDetails" getComponent={() => ContactDetailsScreen} />
        <Stack.Screen name="SharedAlbum" getComponent={() => SharedAlbumScreen} />
        <Stack.Screen name="SharedFiles" getComponent={() => SharedFilesScreen} />
        <Stack.Screen name="PushToTalk" getComponent={() => PushToTalkScreen} />
        <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
        <Stack.Screen name="EnterInvite" getComponent={() => EnterInviteScreen} />
        <Stack.Screen name="ScanInvite" getComponent={() => ScanInviteScreen} />
        <Stack.Screen name="AcceptInvite" getComponent={() => AcceptInviteScreen} />
        <Stack.Screen name="Identity" getComponent={() => IdentityScreen} />
        <Stack.Screen name="Reachability" getComponent={() => ReachabilityScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="BackupPassphrase" getComponent={() => BackupPassphraseScreen} />
        <Stack.Screen name="BackupCode" getComponent={() => BackupCodeScreen} />
        <Stack.Screen name="BlockedContacts" getComponent={() => BlockedContactsScreen} />
        <Stack.Screen name="LinkedDesktops" getComponent={() => LinkedDesktopsScreen} />
        <Stack.Screen name="LinkDesktop" getComponent={() => LinkDesktopScreen} />
        <Stack.Screen name="VaultNote" getComponent={() => VaultNoteScreen} />
        <Stack.Screen name="VaultPin" getComponent={() => VaultPinScreen} />
        <Stack.Screen name="ChangeVaultPin" getComponent={() => ChangeVaultPinScreen} />
        <Stack.Screen name="VaultBiometrics" getComponent={() => VaultBiometricsScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
        <Stack.Screen name="Storage" getComponent={() => StorageScreen} />
        <Stack.Screen name="ContactStorage" getComponent={() => ContactStorageScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
