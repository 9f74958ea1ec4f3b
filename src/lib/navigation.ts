import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignInReason } from '@/lib/auth/sign-in-prompt';
import type { Camera } from '@/lib/geometry/viewport';

const LIST_TABS = ['Saved', 'Contributions', 'Reports'] as const;

export type TabParamList = {
  /** Closing the place returns to `sourceTab`, whose list it was opened from. */
  Map: { placeId?: string; camera?: Camera; sourceTab?: (typeof LIST_TABS)[number] } | undefined;
  Saved: undefined;
  Contributions: undefined;
  Reports: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  PhotoViewer: { placeId: string; photoId: string };
  AddPlace: undefined;
  EditPlace: { placeId: string };
  EditUpload: { uploadId: string };
  SignIn: { reason: SignInReason };
  EmailSignIn: undefined;
  Registration: { email: string };
  MailedCode: undefined;
  SignInLink: { linkToken: string };
  ChooseDisplayName: undefined;
  ResetPassword: undefined;
  EditDisplayName: undefined;
  ChangePassword: { hasRecentSignIn: boolean } | undefined;
  Language: undefined;
  About: undefined;
  Report: { placeId: string; photoId?: string };
  BlockedMembers: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes the screens that cover the tabs, and shows the map with a place open or a camera set. */
export function showMap(params: TabParamList['Map'] = {}): void {
  navigationRef.navigate('Tabs', { screen: 'Map', params }, { pop: true });
}

export function openPlace(placeId: string): void {
  const routeName = navigationRef.getCurrentRoute()?.name;
  showMap({ placeId, sourceTab: LIST_TABS.find((name) => name === routeName) });
}

/** Does nothing unless the map shows this place's sheet. */
export function closePlace(placeId: string): void {
  const route = navigationRef.getCurrentRoute();
  const params = route?.name === 'Map' ? (route.params as TabParamList['Map']) : undefined;
  if (params?.placeId === placeId) showMap();
}
