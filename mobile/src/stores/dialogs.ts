import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The consequences, one a line. */
  points?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'brand' | 'danger';
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useDialogs = create<{ current: OpenQuestion | null }>(() => ({ current: null }));

/** Asks in a dialog. Resolves false if it is dismissed, or replaced by another question. */
export function confirm(question: Question): Promise<boolean> {
  useDialogs.getState().current?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useDialogs.setState({ current: null });
      resolve(confirmed);
    };
    useDialogs.setState({ current: { ...question, answer } });
  });
}

/** Asks before a form that holds unsaved input is closed. */
export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    tone: 'danger',
  });
