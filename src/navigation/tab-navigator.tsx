import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fonts, sizes } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useRefusedUploadCount } from '@/hooks/use-uploads';
import { promptSignIn } from '@/lib/auth/sign-in-prompt';
import { playSelectionHaptic } from '@/lib/haptics';
import type { TabParamList } from '@/lib/navigation';
import { ContributionsScreen } from '@/screens/contributions-screen';
import { MapScreen } from '@/screens/map-screen';
import { ProfileScreen } from '@/screens/profile-screen';
import { ReportsScreen } from '@/screens/reports-screen';
import { SavedScreen } from '@/screens/saved-screen';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => (
      <Icon size={26} color={color} strokeWidth={focused ? 2.1 : 1.75} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const profile = useProfile();
  const refusedUploadCount = useRefusedUploadCount();
  const canModerate = profile?.role === 'moderator' && !profile.isSuspended;

  return (
    <Portal.Host>
      <Tab.Navigator
        screenListeners={{ tabPress: playSelectionHaptic }}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textCaption,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 16 },
          tabBarStyle: { height: sizes.tabBar + bottom },
        }}
      >
        <Tab.Screen
          name="Map"
          component={MapScreen}
          options={createTabOptions(t('common.tabs.map'), MapIcon)}
        />
        <Tab.Screen
          name="Saved"
          component={SavedScreen}
          options={createTabOptions(t('common.tabs.saved'), Bookmark)}
        />
        <Tab.Screen
          name="Contributions"
          component={ContributionsScreen}
          options={{
            ...createTabOptions(t('common.tabs.contributions'), PawPrint),
            tabBarBadge: refusedUploadCount || undefined,
            tabBarBadgeStyle: { backgroundColor: colors.error, fontFamily: fonts.bold },
          }}
          listeners={({ navigation }) => ({
            tabPress: (event) => {
              if (profile) return;
              event.preventDefault();
              promptSignIn('contributions', () => navigation.navigate('Contributions'));
            },
          })}
        />
        {canModerate && (
          <Tab.Screen
            name="Reports"
            component={ReportsScreen}
            options={createTabOptions(t('common.tabs.reports'), Flag)}
          />
        )}
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={createTabOptions(t('common.tabs.profile'), UserRound)}
        />
      </Tab.Navigator>
    </Portal.Host>
  );
}
