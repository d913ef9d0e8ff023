import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import CameraIcon from 'lucide-react-native/icons/camera';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PlusIcon from 'lucide-react-native/icons/plus';
import RadarIcon from 'lucide-react-native/icons/radar';
import SearchIcon from 'lucide-react-native/icons/search';
import SendIcon from 'lucide-react-native/icons/send';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type ColorName, useColors } from './theme';

const icons = {
  campaign: MegaphoneIcon,
  back: ArrowLeftIcon,
  close: XIcon,
  plus: PlusIcon,
  search: SearchIcon,
  pin: MapPinIcon,
  locate: LocateFixedIcon,
  map: MapIcon,
  list: LayoutGridIcon,
  message: MessageCircleIcon,
  user: UserIcon,
  camera: CameraIcon,
  image: ImageIcon,
  check: CheckIcon,
  send: SendIcon,
  eye: EyeIcon,
  eyeOff: EyeOffIcon,
  next: ChevronRightIcon,
  previous: ChevronLeftIcon,
  radius: RadarIcon,
};

export type IconName = keyof typeof icons;

export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const Glyph = icons[name];
  return <Glyph size={size} color={useColors()[color]} aria-hidden />;
}
