import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
import { useCallLayout } from '@/screens/call/views/callLayout';
import { createStylesHook, spacing } from '@/theme';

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
  // At a high zoom level, the whole code fits the window only without a header above it.
  const isSideBySide = useCallLayout() === 'landscape';
  const styles = useStyles();
  const heading = (
    <AppText role="heading" variant={isSideBySide ? 'heading' : 'title'} isCentered={!isSideBySide}>
      {t('desktopClient.link.title')}
    </AppText>
  );
  const steps = (
    <NumberedSteps
      steps={STEP_NAMES.map((stepName) => t(`desktopClient.link.steps.${stepName}`))}
    />
  );

  if (isSideBySide) {
    return (
      <View role="main" style={styles.page}>
        <Screen contentStyle={styles.columns}>
          <View style={styles.column}>
            {heading}
            {steps}
          </View>
          <Card style={[styles.column, styles.codeColumn]}>
            <LinkCode state={state} />
          </Card>
        </Screen>
      </View>
    );
  }
  return (
    <View role="main" style={styles.page}>
      {!isNarrow && <IntroPanel />}
      <Screen header={isNarrow && <AppHeader />} contentStyle={styles.content}>
        {heading}
        <Card style={styles.codeCard}>
          <LinkCode state={state} />
        </Card>
        <View style={styles.steps}>{steps}</View>
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  page: { flex: 1, flexDirection: 'row' },
  content: { justifyContent: 'center', gap: spacing.xl, maxWidth: 500 * fontScale },
  codeCard: { justifyContent: 'center', gap: spacing.md, minHeight: 356, padding: spacing.xl },
  steps: { paddingHorizontal: spacing.xl },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl, maxWidth: 800 },
  column: { flexGrow: 1, flexBasis: 300, gap: spacing.md },
  codeColumn: { justifyContent: 'center' },
}));
