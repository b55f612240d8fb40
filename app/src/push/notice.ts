import type {Destination} from 'src/redux/phoneSlice';
import type {Told} from 'src/redux/pushSlice';

/** What the user is told by the phone's own notifications. */
export interface Notice {
  /** A newer notice with the same id takes the place of the last. */
  id: string;
  title: string;
  body: string;
  /** The open app says this on its screens, so it is posted only while the app is out of sight. */
  onScreenAlready?: boolean;
  /** No chime, which could talk over a call. */
  silent?: boolean;
  /** Where a tap leads. Without it, a tap only opens the app. */
  opens?: Destination;
  /** A tap starts a shift, if the user is still at this site. */
  startsShiftAt?: string;
}

/** What an event calls for. */
export interface News {
  notices?: Notice[];
  /** The id of a notice that is no longer true. */
  withdrawnId?: string;
  /** What has been told, once these are shown. */
  told?: Partial<Told>;
}
