import type {LinkingOptions} from '@react-navigation/native';

/** Makes the browser's Back button go back a screen. The address stays, since the API has the rest. */
export const LINKING: LinkingOptions<object> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
