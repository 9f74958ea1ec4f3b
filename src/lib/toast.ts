import { create } from 'zustand';

import { hasErrorCode, isServerError, NetworkError } from './api/errors';
import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { i18n } from './i18n';
import { describeError } from './i18n/describe-error';

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const toastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, tone: 'info', action } });
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  toastStore.setState({ toast: { message, tone: 'success' } });
}

export function showErrorToast(error: unknown, retry?: () => void): void {
  playErrorHaptic();
  const action = retry && { label: i18n.t('common.retry'), onPress: retry };
  toastStore.setState({ toast: { message: describeError(error), tone: 'error', action } });
}

/** Offers `retry` only when that can help. A 401 gets no toast, as it opens the sign-in prompt. */
export function showWriteError(error: unknown, retry: () => void): void {
  if (hasErrorCode(error, 'unauthorized')) return;
  const isTemporary = error instanceof NetworkError || isServerError(error);
  showErrorToast(error, isTemporary ? retry : undefined);
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}

export function dismissRetryToast(): void {
  const { toast } = toastStore.getState();
  if (toast?.tone === 'error' && toast.action) dismissToast();
}
