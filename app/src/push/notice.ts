import type {Destination} from 'src/redux/phoneSlice';

/** What the user is told by the phone's own notifications. */
export interface Notice {
  /** A newer notice with the same id takes the place of the last. */
  id: string;
  title: string;
  body: string;
  /** The open app says this on its screens, so it is posted only while the app is out of sight. */
  onScreenAlready?: boolean;
  /** Where a tap leads. Without it, a tap only opens the app. */
  opens?: Destination;
  /** A tap starts a shift on this site. */
  startsShiftAt?: string;
}
