import BellRing from 'lucide-react-native/icons/bell-ring';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Radar from 'lucide-react-native/icons/radar';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import type { IconComponent } from '../ui/Icon';

export interface ProFeatureDescription {
  icon: IconComponent;
  title: string;
  description: string;
}

export const PRO_FEATURES = {
  layers: {
    icon: Layers,
    title: 'Unlock every layer',
    description: 'Expired claims, LiDAR, contours and the prospecting heatmap.',
  },
  terrain: {
    icon: Mountain,
    title: 'Read the land in 3D',
    description: 'Tilt the map and see ridges and gullies before you walk them.',
  },
  'what-is-here': {
    icon: ScanSearch,
    title: 'Ask what is here',
    description: 'Showings, samples, drill holes and rock types around any spot.',
  },
  'near-me': {
    icon: Radar,
    title: 'Search around you',
    description: 'Find what is on record within 1 to 50 km of where you stand.',
  },
  'unlimited-saves': {
    icon: Bookmark,
    title: 'Save without limits',
    description: 'Go past 3 favourites and 3 field notes, and add photos.',
  },
  photos: {
    icon: Camera,
    title: 'Add photos to your notes',
    description: 'Up to 10 a note, kept with its position and backed up.',
  },
  export: {
    icon: Share,
    title: 'Take your data anywhere',
    description: 'KML, GPX, GeoJSON and CSV for your GPS, Google Earth or QGIS.',
  },
  'claim-watch': {
    icon: BellRing,
    title: 'Stay ahead of due dates',
    description: 'Reminders 90, 30, 7 and 1 day before a claim expires.',
  },
  'open-ground': {
    icon: LandPlot,
    title: 'Know when ground lapses',
    description: 'Watch an area and get the exact cells when claims there lapse.',
  },
  expiring: {
    icon: Hourglass,
    title: 'See what is about to expire',
    description: 'Claims coming due and ground just released, province-wide.',
  },
  'staking-history': {
    icon: ScrollText,
    title: 'See who held it before',
    description: 'The chain of title for a cell, where the province publishes it.',
  },
  assessment: {
    icon: Gauge,
    title: 'Score any claim',
    description: 'One tap weighs showings, geochemistry, faults and bedrock.',
  },
  targets: {
    icon: Target,
    title: 'Find where the data agrees',
    description: 'Ranked targets in Nova Scotia and Ontario.',
  },
  calculator: {
    icon: Calculator,
    title: 'Price it before you stake',
    description: 'Pick cells for the area, the fee and a list for the registry.',
  },
  'work-tracker': {
    icon: ClipboardList,
    title: 'Track your assessment work',
    description: 'Log costs and receipts, then print the worksheet for filing.',
  },
  offline: {
    icon: CloudDownload,
    title: 'Work with no signal',
    description: 'Download a province and keep the map and search in the bush.',
  },
} satisfies Record<string, ProFeatureDescription>;

export type ProFeature = keyof typeof PRO_FEATURES;
