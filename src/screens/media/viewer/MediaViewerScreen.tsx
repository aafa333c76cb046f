import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ErrorState, Header, LoadingState, screenContentStyle, ScreenFrame } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { MainScreenProps } from '@/navigation/routes';
import { useAuthorName } from '@/screens/conversation/useAuthorName';
import { useDecryptedCopy } from '@/screens/media/useDecryptedCopy';
import { createTheme, ThemeContext, useTheme } from '@/theme';

import { PhotoViewer } from './PhotoViewer';
import { VideoViewer } from './VideoViewer';
import { ViewerPanel, type ViewerProps } from './ViewerPanel';

function ViewerContent({ message }: Pick<ViewerProps, 'message'>): ReactNode {
  const { t } = useTranslation();
  const { uriResult, reloadCopy, reportDecodeError } = useDecryptedCopy(message);

  if (uriResult.status === 'loading') return <LoadingState message={t('media.viewer.opening')} />;
  if (uriResult.status === 'failed') {
    return (
      <>
        <ScrollView contentContainerStyle={screenContentStyle}>
          <ErrorState
            title={t('media.viewer.failed')}
            error={uriResult.error}
            onRetry={reloadCopy}
          />
        </ScrollView>
        <ViewerPanel message={message} />
      </>
    );
  }
  const viewerProps = { message, uri: uriResult.value, onDecodeError: reportDecodeError };
  return message.content.kind === 'photo' ? (
    <PhotoViewer {...viewerProps} />
  ) : (
    <VideoViewer {...viewerProps} durationMs={message.content.durationMs} />
  );
}

/** A photo or video on the whole screen, which is dark in both colour schemes. */
export function MediaViewerScreen({
  navigation,
  route,
}: MainScreenProps<'MediaViewer'>): ReactNode {
  const { formatDayAndTime } = useFormatters();
  const theme = useTheme();
  const darkTheme = useMemo(() => createTheme({ ...theme, colorScheme: 'dark' }), [theme]);
  const { message } = route.params;
  const title = `${useAuthorName(message)}, ${formatDayAndTime(message.sentAt)}`;

  return (
    <ThemeContext value={darkTheme}>
      <ScreenFrame key={message.id}>
        <Header title={title} onBack={() => navigation.goBack()} />
        <ViewerContent message={message} />
      </ScreenFrame>
    </ThemeContext>
  );
}
