// Each icon comes from its own path: the barrel would add 2 MB to the bundle.
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ban from "lucide-react-native/icons/ban";
import Banknote from "lucide-react-native/icons/banknote";
import BatteryCharging from "lucide-react-native/icons/battery-charging";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Building2 from "lucide-react-native/icons/building-2";
import Cable from "lucide-react-native/icons/cable";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import Caravan from "lucide-react-native/icons/caravan";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Cog from "lucide-react-native/icons/cog";
import Compass from "lucide-react-native/icons/compass";
import Construction from "lucide-react-native/icons/construction";
import CreditCard from "lucide-react-native/icons/credit-card";
import Disc3 from "lucide-react-native/icons/disc-3";
import Download from "lucide-react-native/icons/download";
import Droplets from "lucide-react-native/icons/droplets";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Fuel from "lucide-react-native/icons/fuel";
import Gauge from "lucide-react-native/icons/gauge";
import Hourglass from "lucide-react-native/icons/hourglass";
import House from "lucide-react-native/icons/house";
import Images from "lucide-react-native/icons/images";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Milestone from "lucide-react-native/icons/milestone";
import Minus from "lucide-react-native/icons/minus";
import Navigation from "lucide-react-native/icons/navigation";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import PhoneCall from "lucide-react-native/icons/phone-call";
import Plus from "lucide-react-native/icons/plus";
import Power from "lucide-react-native/icons/power";
import Radar from "lucide-react-native/icons/radar";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Route from "lucide-react-native/icons/route";
import Search from "lucide-react-native/icons/search";
import Send from "lucide-react-native/icons/send";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Siren from "lucide-react-native/icons/siren";
import Smartphone from "lucide-react-native/icons/smartphone";
import Snowflake from "lucide-react-native/icons/snowflake";
import Star from "lucide-react-native/icons/star";
import Store from "lucide-react-native/icons/store";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";
import WifiOff from "lucide-react-native/icons/wifi-off";
import Wrench from "lucide-react-native/icons/wrench";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";

export const icons = {
  "arrow-down": ArrowDown,
  "arrow-down-up": ArrowDownUp,
  "badge-check": BadgeCheck,
  ban: Ban,
  banknote: Banknote,
  "battery-charging": BatteryCharging,
  bell: Bell,
  "bell-off": BellOff,
  "bell-ring": BellRing,
  "building-2": Building2,
  cable: Cable,
  calendar: Calendar,
  camera: Camera,
  caravan: Caravan,
  check: Check,
  "check-check": CheckCheck,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "chevron-up": ChevronUp,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  "circle-plus": CirclePlus,
  "circle-x": CircleX,
  clock: Clock,
  "cloud-upload": CloudUpload,
  cog: Cog,
  compass: Compass,
  construction: Construction,
  "credit-card": CreditCard,
  "disc-3": Disc3,
  download: Download,
  droplets: Droplets,
  ellipsis: Ellipsis,
  "file-text": FileText,
  flag: Flag,
  flame: Flame,
  fuel: Fuel,
  gauge: Gauge,
  hourglass: Hourglass,
  house: House,
  images: Images,
  info: Info,
  "key-round": KeyRound,
  landmark: Landmark,
  "life-buoy": LifeBuoy,
  "locate-fixed": LocateFixed,
  "locate-off": LocateOff,
  lock: Lock,
  "log-out": LogOut,
  mail: Mail,
  "map-pin": MapPin,
  "map-pin-check": MapPinCheck,
  "message-circle": MessageCircle,
  "message-square-text": MessageSquareText,
  milestone: Milestone,
  minus: Minus,
  navigation: Navigation,
  pencil: Pencil,
  phone: Phone,
  "phone-call": PhoneCall,
  plus: Plus,
  power: Power,
  radar: Radar,
  "receipt-text": ReceiptText,
  "refresh-cw": RefreshCw,
  "rotate-ccw": RotateCcw,
  route: Route,
  search: Search,
  send: Send,
  settings: Settings,
  "share-2": Share2,
  "shield-check": ShieldCheck,
  siren: Siren,
  smartphone: Smartphone,
  snowflake: Snowflake,
  star: Star,
  store: Store,
  "trash-2": Trash2,
  "triangle-alert": TriangleAlert,
  truck: Truck,
  "undo-2": Undo2,
  user: User,
  wallet: Wallet,
  "wifi-off": WifiOff,
  wrench: Wrench,
  x: X,
  zap: Zap,
};
