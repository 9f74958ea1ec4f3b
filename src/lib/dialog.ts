import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
}

interface DialogContent {
  title: string;
  message?: string;
  /** Consequences, shown as a list under the message. */
  notes?: string[];
  cancelLabel?: string;
}

export interface DialogRequest extends DialogContent {
  choices: DialogChoice<unknown>[];
  /** Closes the dialog. `index` is the chosen one of `choices`, or null when cancelled. */
  close: (index: number | null) => void;
}

export const dialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

/** Resolves with the chosen value, or with null when the dialog is cancelled. */
export function askChoice<const Value>(
  options: DialogContent & { choices: DialogChoice<Value>[] },
): Promise<Value | null> {
  dialogStore.getState().request?.close(null);
  return new Promise((resolve) => {
    const close = (index: number | null) => {
      dialogStore.setState({ request: null });
      resolve(index === null ? null : (options.choices[index]?.value ?? null));
    };
    dialogStore.setState({ request: { ...options, close } });
  });
}

export async function askConfirmation({
  confirmLabel,
  isDestructive,
  ...content
}: DialogContent & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  const choices = [{ value: true, label: confirmLabel, variant } as const];
  return (await askChoice({ ...content, choices })) ?? false;
}
