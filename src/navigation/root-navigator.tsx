import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/lib/navigation';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal, because on iOS that would cover the toast and dialog hosts. */
export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        {/* Tasks that start over the current tab. */}
      </Stack.Group>
    </Stack.Navigator>
  );
}
