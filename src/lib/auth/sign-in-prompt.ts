import { navigationRef } from '@/lib/navigation';

import { getProfile } from './session';

/** What the guest was trying to do, which the prompt names. */
export type SignInReason =
  | 'addPlace'
  | 'addPhoto'
  | 'confirm'
  | 'rate'
  | 'report'
  | 'block'
  | 'contributions'
  | 'profile'
  | 'expired';

let pendingAction: (() => void) | undefined;

export function promptSignIn(reason: SignInReason, actionAfterSignIn?: () => void): void {
  pendingAction = actionAfterSignIn;
  navigationRef.navigate('SignIn', { reason });
}

/** Runs `action` now for a member, and after sign-in for a guest. */
export function requireMember(reason: SignInReason, action: () => void): void {
  if (getProfile()) action();
  else promptSignIn(reason, action);
}

export function runPendingAction(): void {
  pendingAction?.();
  pendingAction = undefined;
}
