import AppWindow from 'lucide-react-native/icons/app-window';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

import type { BrowserProblem } from '../browser/findBrowserProblem';
import { AppHeader } from './AppHeader';

/** A whole page that says why the client is not running. */
export function MessagePage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen header={<AppHeader />}>
      <EmptyState {...props} />
    </Screen>
  );
}

export function OtherTabPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={AppWindow}
      title={t('desktopClient.otherTab.title')}
      message={t('desktopClient.otherTab.message')}
    />
  );
}

export function UnsupportedPage({ problem }: { problem: BrowserProblem }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={MonitorOff}
      title={t('desktopClient.unsupported.title')}
      message={t(`desktopClient.unsupported.${problem}`)}
    />
  );
}
