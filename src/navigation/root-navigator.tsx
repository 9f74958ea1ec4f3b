import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/lib/navigation';
import { BlockedMembersScreen } from '@/screens/blocked-members-screen';
import { PhotoViewerScreen } from '@/screens/photo-viewer-screen';
import { ReportScreen } from '@/screens/report-screen';
import { SearchScreen } from '@/screens/search-screen';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal, because on iOS that would cover the toast and dialog hosts. */
export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
