import type {Cancel} from '@jobsite/core/radio';
import type {Fix} from 'src/redux/locationSlice';

export interface Gps {
  watch(onFix: (fix: Fix) => void): Cancel;
  /** A new reading. */
  read(): Promise<Fix>;
}
