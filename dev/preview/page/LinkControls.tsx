import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';

import type { PreviewPhone } from '../phone/PreviewPhone';

const URL_PATTERN = /\w+:\/\/\S+/;
const NO_INVITE_MESSAGE = 'Tap Invite on this phone first.';

/** Takes the link in the share sheet and closes it, or else reads the QR code on the screen. */
async function takeVisibleLink(phone: PreviewPhone): Promise<string | null> {
  const sharedLink = phone.hardware.lastShare.getState().text?.match(URL_PATTERN)?.[0];
  if (sharedLink === undefined) return phone.readScreenCode();
  phone.hardware.lastShare.setState({ text: null });
  return sharedLink;
}

interface LinkControlsProps {
  source: PreviewPhone;
  phones: Record<string, PreviewPhone | undefined>;
  targetNames: string[];
}

/** Passes a link or a QR code from `source` to another open phone. */
export function LinkControls({ source, phones, targetNames }: LinkControlsProps): ReactNode {
  const [chosenName, setChosenName] = useState<string>();
  // The app hides an accepted invite's link. Keeping it lets a third phone try it.
  const [lastLink, setLastLink] = useState<string | null>(null);
  const [outcome, setOutcome] = useState('');
  const targetName = targetNames.find((name) => name === chosenName) ?? targetNames.at(-1);
  const target = targetName === undefined ? undefined : phones[targetName];
  if (!target) return null;

  const sendLink = async (): Promise<void> => {
    const link = (await takeVisibleLink(source)) ?? lastLink;
    if (link === null) return setOutcome(NO_INVITE_MESSAGE);
    target.hardware.openLink(link);
    setLastLink(link);
    setOutcome(`${targetName} opened ${link === lastLink ? 'the same link' : 'the link'}.`);
  };

  const showCode = async (): Promise<void> => {
    const visibleCode = await source.readScreenCode();
    if (visibleCode === null) return setOutcome(NO_INVITE_MESSAGE);
    target.hardware.camera.setState({ visibleCode });
    setLastLink(visibleCode);
    setOutcome(`On ${targetName}, tap I have an invite, then Scan code.`);
  };

  return (
    <div className="link-controls">
      <label>
        Pass an invite to
        <select value={targetName} onChange={(event) => setChosenName(event.target.value)}>
          {targetNames.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button onClick={() => void sendLink()}>
        <Link size={15} /> Link
      </button>
      <button onClick={() => void showCode()}>
        <QrCode size={15} /> QR code
      </button>
      <output>{outcome}</output>
    </div>
  );
}
