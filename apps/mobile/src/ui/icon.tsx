import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import BanIcon from 'lucide-react-native/icons/ban';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CameraIcon from 'lucide-react-native/icons/camera';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import DownloadIcon from 'lucide-react-native/icons/download';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlagIcon from 'lucide-react-native/icons/flag';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PlusIcon from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';
import SearchIcon from 'lucide-react-native/icons/search';
import SendIcon from 'lucide-react-native/icons/send';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share-2';
import ShieldIcon from 'lucide-react-native/icons/shield';
import TrashIcon from 'lucide-react-native/icons/trash';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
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
  block: BanIcon,
  bell: BellIcon,
  calendar: CalendarIcon,
  download: DownloadIcon,
  document: FileTextIcon,
  flag: FlagIcon,
  key: KeyRoundIcon,
  signOut: LogOutIcon,
  mail: MailIcon,
  print: PrinterIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shield: ShieldIcon,
  trash: TrashIcon,
};

export type IconName = keyof typeof icons;

export const Icon = memo(function Icon({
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
});
