import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmSheet, Header, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContact } from '@/hooks/useContact';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { getContactName } from '@/locales/getContactName';
import type { MainScreenProps } from '@/navigation/routes';
import { MissingContactScreen } from '@/screens/contacts/MissingContactScreen';
import { spacing } from '@/theme';

import { CaptionBar } from './CaptionBar';
import { FailureNotice } from './FailureNotice';
import { SelectedItemCard } from './SelectedItemCard';

/** Shows what was picked before it is sent. It closes when no item is left. */
export function SendMediaScreen({ navigation, route }: MainScreenProps<'SendMedia'>): ReactNode {
  const { t } = useTranslation();
  const { crashLog } = useServices();
  const runTask = useRunTask();
  const contact = useContact(route.params.contactId);
  const selection = useAccount().media.getSelection(route.params.contactId);
  const items = useStore(selection.store, (state) => state.items);
  const failures = useStore(selection.store, (state) => state.failures);
  const sending = useAsyncAction('media.send', () => selection.sendItems());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasItems = items.length > 0;

  usePreventRemove(hasItems && contact !== undefined, () => setIsConfirmingDiscard(true));
  useEffect(() => {
    if (!hasItems) navigation.goBack();
  }, [hasItems, navigation]);
  useEffect(
    () => () => crashLog.runInBackground('media.discard', selection.discardItems()),
    [crashLog, selection],
  );

  function sendAsFile(itemId: string): void {
    selection.convertToFile(itemId);
    sending.run();
  }

  if (!contact) return <MissingContactScreen />;
  return (
    <Screen
      header={
        <Header
          title={t('media.send.title', { name: getContactName(t, contact) })}
          onBack={() => navigation.goBack()}
        />
      }
      footer={<CaptionBar selection={selection} sending={sending} />}
    >
      {failures.map((failure, index) => (
        <FailureNotice
          key={index}
          failure={failure}
          isDisabled={sending.isPending}
          onSendAsFile={sendAsFile}
        />
      ))}
      <View style={styles.grid}>
        {items.map((item) => (
          <SelectedItemCard
            key={item.id}
            item={item}
            isOnlyItem={items.length === 1}
            isDisabled={sending.isPending}
            onRemove={() => runTask('media.remove', selection.removeItem(item.id))}
          />
        ))}
      </View>
      {isConfirmingDiscard && hasItems && (
        <ConfirmSheet
          title={t('media.send.discardTitle')}
          message={t('media.send.discardMessage')}
          confirmLabel={t('media.send.discard')}
          cancelLabel={t('media.send.stay')}
          onConfirm={() => selection.discardItems()}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
    marginVertical: 'auto',
  },
});
