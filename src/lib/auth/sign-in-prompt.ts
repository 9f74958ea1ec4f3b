/** Leads from an action that needs a member, through the sign-in screens, back to that action. */
import { StackActions } from '@react-navigation/native';

import { navigationRef, type RootStackParamList } from '@/lib/navigation';

import { getProfile } from './session';

/** What the guest was trying to do, which the prompt names. */
export type SignInReason =
  'addPlace' | 'addPhoto' | 'confirm' | 'rate' | 'report' | 'contributions' | 'profile' | 'expired';

const SIGN_IN_ROUTE_NAMES: string[] = [
  'SignIn',
  'EmailSignIn',
  'Registration',
  'MailedCode',
  'SignInLink',
  'ChooseDisplayName',
  'ResetPassword',
] satisfies (keyof RootStackParamList)[];

let pendingAction: (() => void) | undefined;

export function promptSignIn(reason: SignInReason, actionAfterSignIn?: () => void): void {
  pendingAction = actionAfterSignIn;
  navigationRef.navigate('SignIn', { reason });
}

/** Runs `action` now for a member with a display name, and otherwise as soon as there is one. */
export function requireMember(reason: SignInReason, action: () => void): void {
  if (getProfile()) {
    pendingAction = action;
    runActionOrAskDisplayName();
  } else {
    promptSignIn(reason, action);
  }
}

function runActionOrAskDisplayName(): void {
  if (getProfile()?.displayName === null) {
    navigationRef.navigate('ChooseDisplayName');
    return;
  }
  const action = pendingAction;
  pendingAction = undefined;
  action?.();
}

export function isRouteOpen(routeName: keyof RootStackParamList): boolean {
  return navigationRef.getRootState().routes.some(({ name }) => name === routeName);
}

function closeSignInScreens(): void {
  const { routes } = navigationRef.getRootState();
  const firstIndex = routes.findIndex(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name));
  if (firstIndex > 0) navigationRef.dispatch(StackActions.pop(routes.length - firstIndex));
}

/** Call when a step that follows sign-in is done, such as choosing a display name. */
export function finishSignInStep(): void {
  closeSignInScreens();
  runActionOrAskDisplayName();
}

export function continueAfterSignIn({ needsNewPassword }: { needsNewPassword: boolean }): void {
  // A mailed link can be opened after the guest has closed the prompt, and so dropped the action.
  if (!isRouteOpen('SignIn')) pendingAction = undefined;
  closeSignInScreens();
  if (needsNewPassword) navigationRef.navigate('ResetPassword');
  else runActionOrAskDisplayName();
}
