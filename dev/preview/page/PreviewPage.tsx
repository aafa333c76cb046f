import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DesktopPanel } from './DesktopPanel';
import { DeviceToolbar } from './DeviceToolbar';
import { PhonePanel } from './PhonePanel';
import type { PreviewController } from './PreviewController';

export function PreviewPage({ controller }: { controller: PreviewController }): ReactNode {
  const { status } = useStore(controller.setup);
  return (
    <>
      <header className="page-header">
        <h1>
          Porchlight <span>preview</span>
        </h1>
        {status === 'ready' && <DeviceToolbar controller={controller} />}
      </header>
      <main>
        <PageContent controller={controller} />
      </main>
    </>
  );
}

function PageContent({ controller }: { controller: PreviewController }): ReactNode {
  const setup = useStore(controller.setup);
  const { desktopNames, openNames } = useStore(controller.layout);

  switch (setup.status) {
    case 'checking':
      return null;
    case 'seeding':
      return (
        <div className="page-notice" role="status">
          <h2>Setting up the family</h2>
          <p>
            Their phones are creating keys, inviting each other and sending messages. This can take
            a minute.
          </p>
          <progress />
        </div>
      );
    case 'failed':
      return (
        <div className="page-notice" role="alert">
          <h2>The family could not be set up</h2>
          <p>
            Check that <code>npm run dev</code> is still running.
          </p>
          <code>{String(setup.error)}</code>
          <button onClick={() => location.reload()}>Try again</button>
        </div>
      );
    case 'ready':
      if (openNames.length === 0) {
        return <p className="page-notice">Choose a name above to open that person’s phone.</p>;
      }
      return openNames.map((deviceName) => {
        const Panel = desktopNames.includes(deviceName) ? DesktopPanel : PhonePanel;
        return <Panel key={deviceName} controller={controller} deviceName={deviceName} />;
      });
  }
}
