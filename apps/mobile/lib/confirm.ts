import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The words on the button that says yes. */
  yes: string;
  no?: string;
  danger?: boolean;
}

export const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks in a dialog, on every platform. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function confirmDiscard(title = 'Discard your changes?'): Promise<boolean> {
  return confirm({ title, yes: 'Discard', no: 'Keep editing', danger: true });
}
