import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type Call, isAwaitingLocalAnswer, isFinalCallState } from '@/models/call';

import { useDesktopAccount } from '../hooks/useDesktop';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { CallPane } from './call/CallPane';
import { ContactPane } from './contacts/ContactPane';
import { NoContactPane } from './contacts/NoContactPane';
import { Sidebar } from './contacts/Sidebar';
import { SettingsDialog } from './settings/SettingsDialog';

/** Changes whenever the call's controls are replaced, which would drop the keyboard focus. */
function getControlsKey(call: Call): string {
  return [call.id, isAwaitingLocalAnswer(call), isFinalCallState(call.state)].join();
}

/** The two panes of a linked desktop: the contacts, and the call or the selected contact. */
export function MainWindow(): ReactNode {
  const { calls, contacts } = useDesktopAccount();
  const { call } = useStore(calls.store);
  const [selectedId, setSelectedId] = useState<string>();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const contact = useStore(contacts.store, (state) =>
    state.contacts.find(({ id }) => id === selectedId),
  );
  const isNarrow = useIsNarrowWindow();
  const mainPaneRef = useRef<View>(null);
  const contentKey = call ? getControlsKey(call) : contact?.id;
  const hasContent = contentKey !== undefined;

  useEffect(() => {
    if (contentKey) mainPaneRef.current?.focus();
  }, [contentKey]);

  // The dialog would cover a new call's Answer button.
  useEffect(
    () =>
      calls.store.subscribe(({ call }, previousState) => {
        if (call && call.id !== previousState.call?.id) setIsSettingsOpen(false);
      }),
    [calls],
  );

  function selectContact(contactId: string): void {
    calls.dismissCall();
    setSelectedId(contactId);
  }

  function renderMainPane(): ReactNode {
    if (call) return <CallPane call={call} />;
    if (!contact) return <NoContactPane />;
    return (
      <ContactPane
        contact={contact}
        onBack={isNarrow ? () => setSelectedId(undefined) : undefined}
      />
    );
  }

  return (
    <View style={styles.window}>
      {(!isNarrow || !hasContent) && (
        <Sidebar
          selectedId={call?.contactId ?? selectedId}
          onSelect={selectContact}
          onOpenSettings={() => setIsSettingsOpen(true)}
        />
      )}
      {(!isNarrow || hasContent) && (
        <View ref={mainPaneRef} role="main" tabIndex={-1} style={styles.mainPane}>
          {renderMainPane()}
        </View>
      )}
      {isSettingsOpen && <SettingsDialog onClose={() => setIsSettingsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
});
