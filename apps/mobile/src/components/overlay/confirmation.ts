import { createStore } from "zustand";

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = ConfirmationRequest & { answer: (isConfirmed: boolean) => void };

export const confirmationStore = createStore<{ pending?: PendingConfirmation }>()(() => ({}));

/** Shows a dialog and resolves to the answer. A second request cancels the first. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  confirmationStore.getState().pending?.answer(false);
  return new Promise(resolve => {
    const answer = (isConfirmed: boolean): void => {
      confirmationStore.setState({ pending: undefined });
      resolve(isConfirmed);
    };
    confirmationStore.setState({ pending: { ...request, answer } });
  });
}
