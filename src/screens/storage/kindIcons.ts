import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Radio from 'lucide-react-native/icons/radio';

import { mediaIcons } from '@/screens/media/mediaIcons';

/** By `StorageKind` and by `AttachmentKind`. */
export const kindIcons = { ...mediaIcons, voice: Mic, ptt: Radio, recording: AudioLines };
