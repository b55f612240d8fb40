import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useMemo,
  useState,
} from 'react';

import {SheetHost, useSheetHost} from 'src/contexts/SheetHost';

import type {MapFocus, Scene} from './types';

const SceneContext = createContext<Scene | null>(null);
const FocusContext = createContext<MapFocus | null>(null);
const SetFocusContext = createContext<((focus: MapFocus) => void) | null>(null);

/** What every part of the map screen shares, its sheets included. */
export function MapScreenProvider({
  site,
  map,
  children,
}: Scene & {children: ReactNode}): ReactElement {
  const scene = useMemo(() => ({site, map}), [site, map]);
  const [focus, setFocus] = useState<MapFocus | null>(null);
  return (
    <SceneContext value={scene}>
      <SetFocusContext value={setFocus}>
        <FocusContext value={focus}>
          <SheetHost>{children}</SheetHost>
        </FocusContext>
      </SetFocusContext>
    </SceneContext>
  );
}

export const useScene = (): Scene => useContext(SceneContext)!;

/** What the map was last asked to show: a new object for each request, and null before the first. */
export const useMapFocus = (): MapFocus | null => useContext(FocusContext);

/** Closes any sheet, and asks the map to bring these places or people into view. */
export function useShowOnMap(): (focus: MapFocus) => void {
  const setFocus = useContext(SetFocusContext)!;
  const {dismiss} = useSheetHost();
  return focus => {
    dismiss();
    setFocus({...focus});
  };
}
