import type {Camera, Pin, Size} from '@jobsite/core/map';
import type {Circle, SitePlan} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

export interface Fence extends Circle {
  id: string;
  dashed?: boolean;
}

export interface PlanOverlay extends Pick<SitePlan, 'aspect' | 'placement'> {
  /** Of a copy on this device, since neither map can send a session token. */
  uri: string;
  opacity: number;
}

export interface PinPhoto {
  /** Undefined until it is at hand, and the pin shows initials meanwhile. */
  uri: string | undefined;
  onLoad?: () => void;
}

/** What the Google adapter and the Leaflet adapter both do. Neither decides anything. */
export interface AdapterProps {
  label: string;
  size: Size;
  /** The map goes there whenever this is a new object. In between, the user moves it. */
  camera: Camera;
  circles: readonly Fence[];
  pins: readonly Pin[];
  plan: PlanOverlay | null;
  satellite: boolean;
  metresPerPixel: number;
  onCameraChange: (camera: Camera) => void;
  onPinPress: (key: string) => void;
  onPinLongPress: (key: string) => void;
  onPress: (point: Point) => void;
  /** A phone's markers have no long-press, so this is the map's, also over a pin. */
  onLongPress: (point: Point) => void;
}
