import { useCallback, useState } from "react";

interface SheetTarget<T> {
  /** Stays set after closing, so that the content does not change while the sheet slides out. */
  target: T | undefined;
  isOpen: boolean;
  open: (target: T) => void;
  close: () => void;
}

/** The state of one sheet that opens for different items of a list. */
export function useSheetTarget<T>(): SheetTarget<T> {
  const [state, setState] = useState<{ target?: T; isOpen: boolean }>({ isOpen: false });
  const open = useCallback((target: T) => setState({ target, isOpen: true }), []);
  const close = useCallback(() => setState(current => ({ ...current, isOpen: false })), []);
  return { target: state.target, isOpen: state.isOpen, open, close };
}
