import type {StoreBilling} from './types';

/** Only iOS has a store that opens without a billing library. */
export const appStore: StoreBilling | null = null;
