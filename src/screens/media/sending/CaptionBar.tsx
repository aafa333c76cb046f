import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, ErrorNotice, HEADER_MAX_FONT_SCALE, IconButton } from '@/components';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { ComposerInput } from '@/screens/conversation/ComposerInput';
import type { MediaSelection } from '@/services/media/MediaSelection';
import { spacing } from '@/theme';

interface CaptionBarProps {
  selection: MediaSelection;
  sending: AsyncAction<[]>;
}

export function CaptionBar({ selection, sending }: CaptionBarProps): ReactNode {
  const { t } = useTranslation();
  const caption = useStore(selection.store, (state) => state.caption);

  if (sending.isPending) {
    return (
      <Button
        isBusy
        maxFontScale={HEADER_MAX_FONT_SCALE}
        label={t('media.attach.preparing')}
        onPress={sending.run}
      />
    );
  }
  return (
    <>
      <ErrorNotice message={sending.errorMessage} maxFontScale={HEADER_MAX_FONT_SCALE} />
      <View style={styles.bar}>
        <ComposerInput
          label={t('media.send.caption')}
          text={caption}
          onChangeText={(text) => selection.setCaption(text)}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('conversation.composer.send')}
          onPress={sending.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
