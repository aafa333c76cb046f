import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import type { BiometryType } from '@/platform/BiometricStore';

export type OnboardingRoutes = {
  Welcome: undefined;
  CreateIdentity: undefined;
  Restore: undefined;
};

export type TabRoutes = {
  Chats: undefined;
  Recordings: undefined;
  Vault: undefined;
  Settings: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without `targetSequence`, it opens at the newest message. */
  Conversation: { contactId: string; targetSequence?: number };
  Search: { contactId: string };
  Call: undefined;
  SendMedia: { contactId: string };
  MediaViewer: { message: Message<VisualContent> };
  ContactDetails: { contactId: string };
  SharedAlbum: { contactId: string };
  SharedFiles: { contactId: string };
  PushToTalk: { contactId: string };
  Invite: undefined;
  EnterInvite: undefined;
  ScanInvite: undefined;
  /** `link` is any opened, scanned or pasted text. */
  AcceptInvite: { link: string };
  Identity: undefined;
  Reachability: undefined;
  Backup: undefined;
  BackupPassphrase: { isFirstPassphrase: boolean };
  BackupCode: undefined;
  BlockedContacts: undefined;
  LinkedDesktops: undefined;
  LinkDesktop: undefined;
  /** Without `noteId`, the editor starts a new note. */
  VaultNote: { noteId?: string };
  VaultPin: undefined;
  ChangeVaultPin: undefined;
  VaultBiometrics: { biometryType: BiometryType };
  Language: undefined;
  Appearance: undefined;
  Storage: undefined;
  ContactStorage: { contactId: string };
  About: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<
  OnboardingRoutes,
  Name
>;
export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;
export type MainNavigation = NativeStackNavigationProp<MainRoutes>;
