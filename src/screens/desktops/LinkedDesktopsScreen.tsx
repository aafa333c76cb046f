import Monitor from 'lucide-react-native/icons/monitor';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Header,
  IconBadge,
  Row,
  Screen,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import type { LinkedDesktop } from '@/models/desktop';
import type { MainScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

function DesktopCard({ id, name, linkedAt }: LinkedDesktop): ReactNode {
  const { t } = useTranslation();
  const { desktops } = useAccount();
  const { formatDayAndTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card style={styles.card}>
      <Row
        icon={Monitor}
        title={name}
        subtitle={t('desktops.linkedAt', { dayAndTime: formatDayAndTime(linkedAt) })}
      />
      <Button
        label={t('desktops.unlink.action')}
        aria-label={t('desktops.unlink.actionWithName', { name })}
        variant="danger"
        icon={Unlink}
        onPress={() => setIsConfirming(true)}
        style={styles.unlinkButton}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('desktops.unlink.title', { name })}
          message={t('desktops.unlink.message')}
          illustration={<IconBadge icon={Monitor} size={96} />}
          confirmLabel={t('desktops.unlink.action')}
          onConfirm={() => desktops.unlinkDesktop(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

export function LinkedDesktopsScreen({ navigation }: MainScreenProps<'LinkedDesktops'>): ReactNode {
  const { t } = useTranslation();
  const { webHost } = useServices().config;
  const { desktops } = useStore(useAccount().desktops.store);
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();
  const isReplaced = useIsReplaced();

  async function openScanner(): Promise<void> {
    if (await ensurePermissions('camera')) navigation.navigate('LinkDesktop');
  }

  const header = <Header title={t('desktops.title')} onBack={() => navigation.goBack()} />;

  if (isReplaced) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Smartphone}
          title={t('chats.banners.replaced.title')}
          message={t('chats.useOtherPhone')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('desktops.add')}
          icon={ScanQrCode}
          onPress={() => runTask('desktops.openScanner', openScanner())}
        />
      }
    >
      {desktops.map((desktop) => (
        <DesktopCard key={desktop.id} {...desktop} />
      ))}
      {desktops.length > 0 ? (
        <AppText variant="caption" color="textMuted">
          {t('desktops.hint')}
        </AppText>
      ) : (
        <EmptyState
          icon={Monitor}
          title={t('desktops.emptyTitle')}
          message={
            webHost ? t('desktops.instructionsWithHost', { webHost }) : t('desktops.instructions')
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  unlinkButton: { margin: spacing.md, marginTop: 0 },
});
