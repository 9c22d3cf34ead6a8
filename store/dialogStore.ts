import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export const useDialog = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Puts a question in the one dialog host. A question still open counts as cancelled. */
export function ask(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useDialog.setState({ open: null });
      resolve(yes);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}
