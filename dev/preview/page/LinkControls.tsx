import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';

import type { PreviewPhone } from '../phone/PreviewPhone';

const URL_PATTERN = /\w+:\/\/\S+/;

/** Resolves to a description of the outcome for the user. */
type Transfer = (source: PreviewPhone, target: PreviewPhone) => Promise<string>;

/** Sends the link that was last shared, or else the one in the QR code on the screen. */
const sendLink: Transfer = async (source, target) => {
  const { text } = source.hardware.lastShare.getState();
  const link = text?.match(URL_PATTERN)?.[0] ?? (await source.readScreenCode());
  if (link === null) return 'Tap Invite on this phone first.';
  source.hardware.lastShare.setState({ text: null });
  target.hardware.openLink(link);
  return 'The other phone opened the link.';
};

const showCode: Transfer = async (source, target) => {
  const visibleCode = await source.readScreenCode();
  if (visibleCode === null) return 'Tap Invite on this phone first.';
  target.hardware.camera.setState({ visibleCode });
  return 'The other phone’s scanner will see the code.';
};

interface LinkControlsProps {
  source: PreviewPhone;
  phones: Record<string, PreviewPhone | undefined>;
  targetNames: string[];
}

/** Passes a link or a QR code from `source` to another open phone. */
export function LinkControls({ source, phones, targetNames }: LinkControlsProps): ReactNode {
  const [chosenName, setChosenName] = useState<string>();
  const [outcome, setOutcome] = useState('');
  const targetName = targetNames.find((name) => name === chosenName) ?? targetNames.at(-1);
  const target = targetName === undefined ? undefined : phones[targetName];
  if (!target) return null;

  const runTransfer = (transfer: Transfer): void => void transfer(source, target).then(setOutcome);

  return (
    <div className="link-controls">
      <label>
        Pass to
        <select value={targetName} onChange={(event) => setChosenName(event.target.value)}>
          {targetNames.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button onClick={() => runTransfer(sendLink)}>
        <Link size={15} /> Link
      </button>
      <button onClick={() => runTransfer(showCode)}>
        <QrCode size={15} /> QR code
      </button>
      <output>{outcome}</output>
    </div>
  );
}
