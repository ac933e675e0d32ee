import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless given: most questions come before a loss. */
  destructive?: boolean;
}

export const useConfirmation = create<{ asked: (Question & { answer: (confirmed: boolean) => void }) | null }>(() => ({
  asked: null,
}));

/** Asks in the app's own dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().asked?.answer(false);
  // The dialog stands at the foot of the screen, where a keyboard would hide it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmation.setState({ asked: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}
