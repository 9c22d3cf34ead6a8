import { create } from 'zustand';

export const TOAST_MS = 5000;

export interface Toast {
  id: number;
  message: string;
  tone: 'done' | 'problem';
  undo?: () => void;
  /** Runs if the toast's time runs out without its Undo being taken. */
  onExpire?: () => void;
}

export const useToasts = create<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

/** Says whether the toast was still showing. */
function dismiss(id: number): boolean {
  const { toasts } = useToasts.getState();
  useToasts.setState({ toasts: toasts.filter((toast) => toast.id !== id) });
  return toasts.some((toast) => toast.id === id);
}

/** A new toast replaces a plain one, but each Undo gets its full time. */
export function showToast(toast: Omit<Toast, 'id'>) {
  const id = ++lastId;
  useToasts.setState(({ toasts }) => ({ toasts: [{ ...toast, id }, ...toasts.filter((earlier) => earlier.undo)] }));
  setTimeout(() => dismiss(id) && toast.onExpire?.(), TOAST_MS);
}

export const showProblem = (message: string) => showToast({ message, tone: 'problem' });

export function takeUndo({ id, undo }: Toast) {
  if (dismiss(id)) undo?.();
}

export const clearToasts = () => useToasts.setState({ toasts: [] });
