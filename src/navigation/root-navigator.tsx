import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useAccountUpdates } from '@/hooks/use-account-updates';
import type { RootStackParamList } from '@/lib/navigation';
import { AboutScreen } from '@/screens/about-screen';
import { AddPlaceScreen } from '@/screens/add-place-screen';
import { BlockedMembersScreen } from '@/screens/blocked-members-screen';
import { EditPlaceScreen } from '@/screens/edit-place-screen';
import { EditUploadScreen } from '@/screens/edit-upload-screen';
import { ChooseDisplayNameScreen, EditDisplayNameScreen } from '@/screens/display-name-screens';
import { EmailSignInScreen } from '@/screens/email-sign-in-screen';
import { LanguageScreen } from '@/screens/language-screen';
import { MailedCodeScreen } from '@/screens/mailed-code-screen';
import { ChangePasswordScreen, ResetPasswordScreen } from '@/screens/password-screens';
import { PhotoViewerScreen } from '@/screens/photo-viewer-screen';
import { RegistrationScreen } from '@/screens/registration-screen';
import { ReportScreen } from '@/screens/report-screen';
import { SearchScreen } from '@/screens/search-screen';
import { SignInLinkScreen } from '@/screens/sign-in-link-screen';
import { SignInScreen } from '@/screens/sign-in-screen';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back, which competes with panning a map or a zoomed photo.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** No screen is a native modal, because on iOS that would cover the toast and dialog hosts. */
export function RootNavigator(): ReactNode {
  useAccountUpdates();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', ...EDGE_SWIPE_ONLY }}
      />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="Registration" component={RegistrationScreen} />
      <Stack.Screen name="MailedCode" component={MailedCodeScreen} />
      <Stack.Screen name="ChooseDisplayName" component={ChooseDisplayNameScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="EditDisplayName" component={EditDisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', ...EDGE_SWIPE_ONLY }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
        <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
        <Stack.Screen name="EditUpload" component={EditUploadScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
