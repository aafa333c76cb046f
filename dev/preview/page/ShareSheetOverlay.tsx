import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedHardware } from '../phone/SimulatedHardware';

/** Shows what the app passed to the system share sheet. */
export function ShareSheetOverlay({ hardware }: { hardware: SimulatedHardware }): ReactNode {
  const { text } = useStore(hardware.lastShare);
  if (text === null) return null;
  return (
    <div className="share-sheet" role="dialog" aria-label="Share sheet">
      <h3>Share sheet</h3>
      <p>{text}</p>
      <button onClick={() => hardware.lastShare.setState({ text: null })}>Close</button>
    </div>
  );
}
