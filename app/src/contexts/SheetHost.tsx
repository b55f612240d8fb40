import {useFocusEffect} from '@react-navigation/native';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';

interface Sheets {
  /** Takes the place of any open sheet. Its props stay as given, so it reads live data by hooks. */
  present: (sheet: ReactElement) => void;
  dismiss: () => void;
}

const HostContext = createContext<Sheets | null>(null);

/** Shows one sheet at a time, which outlives the row or chip that opened it. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [open, setOpen] = useState<{sheet: ReactElement; key: number} | null>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      present: sheet => setOpen(last => ({sheet, key: (last?.key ?? 0) + 1})),
      dismiss: () => setOpen(null),
    }),
    [],
  );
  // A modal would stay on top of the next screen.
  useFocusEffect(useCallback(() => sheets.dismiss, [sheets]));
  return (
    <HostContext value={sheets}>
      {children}
      {open && <Fragment key={open.key}>{open.sheet}</Fragment>}
    </HostContext>
  );
}

export const useSheetHost = (): Sheets => useContext(HostContext)!;
