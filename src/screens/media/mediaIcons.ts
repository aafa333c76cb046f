import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';

export const mediaIcons = { photo: ImageIcon, video: Video, file: FileText };
