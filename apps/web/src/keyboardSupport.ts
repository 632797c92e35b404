const SELECTABLE_CONTROLS = "[role=switch], [role=checkbox], [role=radio], [role=tab]";
const MAX_FOCUS_HISTORY_LENGTH = 100;

/** react-native-web activates only buttons on Space. */
function activateControlOnSpace(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== " " || !(target instanceof HTMLElement)) return;
  if (!target.matches(SELECTABLE_CONTROLS)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** A closing menu refocuses its opener, which would blur the input of the modal that it opened. */
function keepFocusInModal({ target, relatedTarget }: FocusEvent): void {
  if (!(target instanceof HTMLElement && relatedTarget instanceof HTMLElement)) return;
  if (target.closest("#root") && relatedTarget.closest("[aria-modal]")) relatedTarget.focus();
}

/**
 * Returns the focus to the last focused element that still exists when a modal unmounts.
 * react-native-web loses it if the modal has an `autoFocus` input or was opened from a menu.
 */
function restoreFocusAfterModals(): void {
  let focusHistory: HTMLElement[] = [];
  document.addEventListener("focusin", ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    const others = focusHistory.filter(element => element !== target && element.isConnected);
    focusHistory = [target, ...others].slice(0, MAX_FOCUS_HISTORY_LENGTH);
  });
  // Each modal is a child of the body.
  new MutationObserver(mutations => {
    if (document.activeElement !== document.body) return;
    if (mutations.every(({ removedNodes }) => removedNodes.length === 0)) return;
    if (focusHistory[0]?.isConnected) return;
    focusHistory.find(element => element.isConnected)?.focus({ preventScroll: true });
  }).observe(document.body, { childList: true });
}

export function installKeyboardSupport(): void {
  document.addEventListener("keydown", activateControlOnSpace);
  document.addEventListener("focus", keepFocusInModal, { capture: true });
  restoreFocusAfterModals();
}
