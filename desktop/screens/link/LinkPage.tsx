import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  LoadingState,
  Notice,
  NumberedSteps,
  QrCode,
  Screen,
} from '@/components';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { spacing } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { PhoneLinkState } from '../../services/PhoneLinkService';
import { AppHeader } from '../AppHeader';
import { IntroPanel } from './IntroPanel';

const CODE_SIZE = 240;
const STEP_NAMES = ['open', 'navigate', 'scan'] as const;

interface LinkPageProps {
  state: PhoneLinkState;
}

function LinkCode({ state }: LinkPageProps): ReactNode {
  const { t } = useTranslation();
  const { phoneLink } = useDesktopAccount();
  switch (state.status) {
    case 'waiting':
      return (
        <>
          <QrCode value={state.code} label={t('desktopClient.link.codeLabel')} size={CODE_SIZE} />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('desktopClient.link.renewal')}
          </AppText>
        </>
      );
    case 'failed':
      return (
        <>
          <Notice
            title={t('desktopClient.link.failureTitle')}
            message={getErrorMessage(t, state.error)}
          />
          <Button
            label={t('common.tryAgain')}
            icon={RotateCw}
            onPress={() => phoneLink.retryCode()}
          />
        </>
      );
    default:
      return <LoadingState message={t('desktopClient.link.loading')} />;
  }
}

/** The first page: the code, and the steps to take on the phone. */
export function LinkPage({ state }: LinkPageProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="main" style={styles.page}>
      {!isNarrow && <IntroPanel />}
      <Screen header={isNarrow && <AppHeader />} contentStyle={styles.content}>
        <AppText role="heading" variant="title" isCentered>
          {t('desktopClient.link.title')}
        </AppText>
        <Card style={styles.codeCard}>
          <LinkCode state={state} />
        </Card>
        <View style={styles.steps}>
          <NumberedSteps
            steps={STEP_NAMES.map((stepName) => t(`desktopClient.link.steps.${stepName}`))}
          />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  content: { justifyContent: 'center', gap: spacing.xl, maxWidth: 500 },
  codeCard: { justifyContent: 'center', gap: spacing.md, minHeight: 356, padding: spacing.xl },
  steps: { paddingHorizontal: spacing.xl },
});
