import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Header,
  LoadingState,
  Logo,
  Notice,
  QrCode,
  Screen,
} from '@/components';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { createStylesHook, radii, spacing } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { PhoneLinkState } from '../../services/PhoneLinkService';
import { IntroPanel } from './IntroPanel';

const CODE_SIZE = 240;
const STEPS = ['open', 'navigate', 'scan'] as const;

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
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      {!isNarrow && <IntroPanel />}
      <Screen
        header={isNarrow && <Header title={t('common.appName')} leading={<Logo size={56} />} />}
        contentStyle={styles.content}
      >
        <AppText role="heading" variant="title" isCentered>
          {t('desktopClient.link.title')}
        </AppText>
        <Card style={styles.codeCard}>
          <LinkCode state={state} />
        </Card>
        <View role="list" style={styles.steps}>
          {STEPS.map((step, index) => (
            <View key={step} role="listitem" style={styles.step}>
              <View style={styles.stepNumber}>
                <AppText variant="bodyStrong" color="onAccent" maxFontScale={1.25}>
                  {index + 1}
                </AppText>
              </View>
              <AppText style={styles.stepText}>{t(`desktopClient.link.steps.${step}`)}</AppText>
            </View>
          ))}
        </View>
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row' },
  content: { justifyContent: 'center', gap: spacing.xl, maxWidth: 500 },
  codeCard: { justifyContent: 'center', gap: spacing.md, minHeight: 356, padding: spacing.xl },
  steps: { gap: spacing.md, paddingHorizontal: spacing.xl },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  stepText: { flex: 1 },
}));
