import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImageDown from 'lucide-react-native/icons/image-down';

export const ICON_BY_KIND = {video: Clapperboard, photo: ImageDown};
