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

function getOpenRouteNames(): string[] {
  return navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
}

export function isRouteOpen(routeName: keyof RootStackParamList): boolean {
  return getOpenRouteNames().includes(routeName);
}

function closeSignInScreens(): void {
  const routeNames = getOpenRouteNames();
  const firstIndex = routeNames.findIndex((name) => SIGN_IN_ROUTE_NAMES.includes(name));
  if (firstIndex > 0) navigationRef.dispatch(StackActions.pop(routeNames.length - firstIndex));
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
  if (!needsNewPassword) {
    runActionOrAskDisplayName();
  } else if (isRouteOpen('ChangePassword')) {
    navigationRef.navigate('ChangePassword', { hasRecentSignIn: true }, { pop: true });
  } else {
    navigationRef.navigate('ResetPassword');
  }
}
