import {useWindowDimensions} from 'react-native';

/** A tablet on its side has room for two panels and a map as wide as a phone's. */
const LEAST_WIDTH = 1000;
const PANEL = {least: 300, most: 400, share: 0.24};

/** The width of each panel beside the map, or null on a screen with no room for them. */
export function usePanelWidth(): number | null {
  const {width} = useWindowDimensions();
  if (width < LEAST_WIDTH) return null;
  return Math.min(PANEL.most, Math.max(PANEL.least, Math.round(width * PANEL.share)));
}
