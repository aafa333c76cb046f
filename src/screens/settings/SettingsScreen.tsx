import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Avatar, Header, Row, RowGroup, Screen, splitIntoGroups } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { isBlocked } from '@/models/contact';
import { LANGUAGE_AUTONYMS, selectLanguage } from '@/models/language';
import { ReachabilityRow } from '@/screens/reachability/ReachabilityRow';

export function SettingsScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { backup, contacts, desktops, identity, profile } = useAccount();
  const navigation = useMainNavigation();
  const { label } = useStore(profile.store);
  const isBackupOn = useStore(backup.store, ({ status }) => status !== null);
  const blockedCount = useStore(contacts.store, (state) => state.contacts.filter(isBlocked).length);
  const desktopCount = useStore(desktops.store, (state) => state.desktops.length);
  const fingerprintPrefix = splitIntoGroups(identity.fingerprint.slice(0, 12), 4).join(' ');

  return (
    <Screen header={<Header title={t('settings.title')} icon={Settings} />}>
      <RowGroup>
        <Row
          leading={<Avatar fingerprint={identity.fingerprint} label={label} />}
          title={label || t('settings.identity.unnamed')}
          titleVariant="rowTitle"
          subtitle={t('settings.identity.summary', { fingerprint: fingerprintPrefix })}
          onPress={() => navigation.navigate('Identity')}
        />
      </RowGroup>
      <RowGroup>
        <ReachabilityRow />
        <Row
          icon={CloudUpload}
          title={t('backup.title')}
          value={t(isBackupOn ? 'common.on' : 'common.off')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon={Ban}
          title={t('settings.blocked.title')}
          value={blockedCount > 0 ? String(blockedCount) : t('settings.blocked.none')}
          onPress={() => navigation.navigate('BlockedContacts')}
        />
        <Row
          icon={Monitor}
          title={t('desktops.title')}
          value={desktopCount > 0 ? String(desktopCount) : t('desktops.none')}
          onPress={() => navigation.navigate('LinkedDesktops')}
        />
        <Row
          icon={KeyRound}
          title={t('vault.settings.title')}
          onPress={() => navigation.navigate('VaultPin')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Globe}
          title={t('display.language')}
          value={LANGUAGE_AUTONYMS[selectLanguage(i18n.languages)]}
          onPress={() => navigation.navigate('Language')}
        />
        <Row
          icon={ALargeSmall}
          title={t('display.appearance')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <Row
          icon={HardDrive}
          title={t('storage.title')}
          onPress={() => navigation.navigate('Storage')}
        />
        <Row
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
