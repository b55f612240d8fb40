import type {LinkingOptions} from '@react-navigation/native';

/** No link opens a screen on a phone. */
export const LINKING: LinkingOptions<object> | undefined = undefined;
