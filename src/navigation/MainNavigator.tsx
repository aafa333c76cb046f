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

/** The screens of a phone that has an identity. */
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
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Call" component={CallScreen} />
        <Stack.Screen name="SendMedia" component={SendMediaScreen} />
        <Stack.Screen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
        <Stack.Screen name="SharedAlbum" component={SharedAlbumScreen} />
        <Stack.Screen name="SharedFiles" component={SharedFilesScreen} />
        <Stack.Screen name="PushToTalk" component={PushToTalkScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />
        <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
        <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
        <Stack.Screen name="Identity" component={IdentityScreen} />
        <Stack.Screen name="Reachability" component={ReachabilityScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="BackupPassphrase" component={BackupPassphraseScreen} />
        <Stack.Screen name="BackupCode" component={BackupCodeScreen} />
        <Stack.Screen name="BlockedContacts" component={BlockedContactsScreen} />
        <Stack.Screen name="LinkedDesktops" component={LinkedDesktopsScreen} />
        <Stack.Screen name="LinkDesktop" component={LinkDesktopScreen} />
        <Stack.Screen name="VaultNote" component={VaultNoteScreen} />
        <Stack.Screen name="VaultPin" component={VaultPinScreen} />
        <Stack.Screen name="ChangeVaultPin" component={ChangeVaultPinScreen} />
        <Stack.Screen name="VaultBiometrics" component={VaultBiometricsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="ContactStorage" component={ContactStorageScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
