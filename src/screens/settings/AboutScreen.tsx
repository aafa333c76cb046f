import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, Card, Header, Screen, SectionTitle } from '@/components';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import type { MainScreenProps } from '@/navigation/routes';
import { BrandPanel } from '@/screens/onboarding/BrandPanel';
import { radii, spacing } from '@/theme';

export function AboutScreen({ navigation }: MainScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { adapters, config, crashLog } = useServices();
  const runTask = useRunTask();
  const entryCount = useStore(crashLog.store, ({ entries }) => entries.length);
  const crashLogSummary =
    entryCount > 0
      ? t('settings.about.crashLogCount', { count: entryCount })
      : t('settings.about.crashLogEmpty');

  function exportCrashLog(): void {
    const heading = `${t('common.appName')} ${config.appVersion}`;
    const body = crashLog.exportText() || crashLogSummary;
    runTask('crashLog.export', adapters.shareSheet.shareText(`${heading}\n\n${body}`));
  }

  return (
    <Screen
      header={<Header title={t('settings.about.title')} onBack={() => navigation.goBack()} />}
    >
      <BrandPanel
        subtitle={t('settings.about.version', { version: config.appVersion })}
        style={styles.brandPanel}
      />
      <AppText>{t('settings.about.privacy')}</AppText>
      <SectionTitle>{t('settings.about.crashLog')}</SectionTitle>
      <Card style={styles.crashLog}>
        <AppText>{crashLogSummary}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('settings.about.crashLogHint')}
        </AppText>
        <Button
          label={t('settings.about.exportCrashLog')}
          variant="secondary"
          icon={FileText}
          onPress={exportCrashLog}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        {t('settings.about.typeface')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brandPanel: { borderRadius: radii.card },
  crashLog: { gap: spacing.md, padding: spacing.lg },
});
