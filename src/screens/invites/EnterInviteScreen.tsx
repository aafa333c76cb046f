import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailOpen from 'lucide-react-native/icons/mail-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Header, Screen, TextField } from '@/components';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import type { MainScreenProps } from '@/navigation/routes';
import { HiddenWhileSharing } from '@/screens/screenShare/HiddenWhileSharing';
import { spacing } from '@/theme';

/** "I have an invite": scan its code or paste its link. */
export function EnterInviteScreen({ navigation }: MainScreenProps<'EnterInvite'>): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices().adapters;
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();
  const [link, setLink] = useState('');
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const hasLink = link.trim() !== '';

  async function openScanner(): Promise<void> {
    if (await ensurePermissions('camera')) navigation.navigate('ScanInvite');
  }

  async function openCopiedLink(): Promise<void> {
    const copiedText = (await clipboard.readText()).trim();
    setIsClipboardEmpty(copiedText === '');
    if (copiedText !== '') navigation.navigate('AcceptInvite', { link: copiedText });
  }

  function openTypedLink(): void {
    if (hasLink) navigation.navigate('AcceptInvite', { link });
  }

  return (
    <Screen header={<Header title={t('invites.haveInvite')} onBack={() => navigation.goBack()} />}>
      <Card style={styles.card}>
        <View>
          <AppText role="heading" variant="rowTitle">
            {t('invites.enter.scanTitle')}
          </AppText>
          <AppText color="textMuted">{t('invites.enter.scanMessage')}</AppText>
        </View>
        <Button
          label={t('invites.enter.scanCode')}
          icon={ScanLine}
          onPress={() => runTask('invites.scan', openScanner())}
        />
      </Card>
      <Card style={styles.card}>
        <AppText role="heading" variant="rowTitle">
          {t('invites.enter.linkTitle')}
        </AppText>
        <HiddenWhileSharing>
          <TextField
            label={t('invites.enter.linkField')}
            errorMessage={
              isClipboardEmpty && !hasLink ? t('invites.enter.clipboardEmpty') : undefined
            }
            value={link}
            onChangeText={setLink}
            onSubmitEditing={openTypedLink}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="url"
            returnKeyType="go"
          />
          {hasLink ? (
            <Button
              label={t('invites.enter.openInvite')}
              variant="secondary"
              icon={MailOpen}
              onPress={openTypedLink}
            />
          ) : (
            <Button
              label={t('invites.enter.pasteLink')}
              variant="secondary"
              icon={ClipboardPaste}
              onPress={() => runTask('invites.paste', openCopiedLink())}
            />
          )}
        </HiddenWhileSharing>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
