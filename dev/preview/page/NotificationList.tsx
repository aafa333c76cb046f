import './notifications.css';

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedSystemUi } from '../phone/SimulatedSystemUi';

/** The app's notifications, as Android shows them on the home screen and the lock screen. */
export function NotificationList({ systemUi }: { systemUi: SimulatedSystemUi }): ReactNode {
  const { conversations, incomingCall } = useStore(systemUi.notifier.store);
  const { isLocked } = useStore(systemUi.lockScreen.store);
  const visibleConversations = conversations.filter(
    ({ previews }) => !isLocked || previews.length === 0,
  );

  return (
    <section className="notifications" aria-label="Notifications">
      {incomingCall && (
        <div className="notification">
          <strong>{incomingCall.callerName}</strong>
          <span>{incomingCall.text}</span>
          <div className="call-actions">
            <button onClick={() => systemUi.pressAction('decline_call', incomingCall.callId)}>
              Decline
            </button>
            <button onClick={() => systemUi.pressAction('answer_call', incomingCall.callId)}>
              Answer
            </button>
          </div>
        </div>
      )}
      {visibleConversations.map(({ channel, contactId, title, summary, previews }) => (
        <button
          key={`${channel}/${contactId}`}
          className="notification"
          onClick={() => systemUi.pressAction('open_conversation', contactId)}
        >
          <strong>{title}</strong>
          <span>{previews.join('\n') || summary}</span>
        </button>
      ))}
    </section>
  );
}
