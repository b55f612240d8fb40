import {
  Fragment,
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useMemo,
  useState,
} from 'react';

interface Sheets {
  /** Takes the place of any open sheet. Its props stay as given, so it reads live data by hooks. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
}

const SheetContext = createContext<Sheets | null>(null);

/** Shows one sheet at a time, which outlives the row or chip that opened it. */
export function SheetProvider({children}: {children: ReactNode}): ReactElement {
  const [open, setOpen] = useState<{sheet: ReactElement; key: number} | null>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      openSheet: sheet => setOpen(last => ({sheet, key: (last?.key ?? 0) + 1})),
      closeSheet: () => setOpen(null),
    }),
    [],
  );
  return (
    <SheetContext value={sheets}>
      {children}
      {open && <Fragment key={open.key}>{open.sheet}</Fragment>}
    </SheetContext>
  );
}

export const useSheets = (): Sheets => useContext(SheetContext)!;
