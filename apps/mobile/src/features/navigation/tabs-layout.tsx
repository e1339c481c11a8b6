import { countPendingReviews } from '@sop/client';
import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Icon } from '../../ui/icon';
import { FONTS, useTheme } from '../../ui/theme';

const TAB_BAR_HEIGHT = 58;

function createTabIcon(icon: LucideIcon): (props: { focused: boolean }) => ReactNode {
  return function TabIcon({ focused }) {
    return <Icon icon={icon} color={focused ? 'primary' : 'textMuted'} />;
  };
}

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const canReadDrafts = usePermission('readDrafts');
  const { data: pendingCount = 0 } = useClientQuery(['pendingReviewCount'], countPendingReviews);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: {
          fontFamily: FONTS.semibold,
          fontSize: 12,
          backgroundColor: colors.danger,
          color: colors.surface,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: 'Library',
          tabBarAccessibilityLabel: 'Library',
          tabBarIcon: createTabIcon(Library),
        }}
      />
      <Tabs.Protected guard={canReadDrafts}>
        <Tabs.Screen
          name="reviews"
          options={{
            title: 'Reviews',
            tabBarAccessibilityLabel: pendingCount > 0 ? `Reviews, ${pendingCount} pending` : 'Reviews',
            tabBarIcon: createTabIcon(Stamp),
            tabBarBadge: pendingCount > 0 ? pendingCount : undefined,
          }}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="records"
        options={{
          title: 'Records',
          tabBarAccessibilityLabel: 'Records',
          tabBarIcon: createTabIcon(ClipboardCheck),
        }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: 'Settings',
          tabBarAccessibilityLabel: 'Settings',
          tabBarIcon: createTabIcon(Settings),
        }}
      />
    </Tabs>
  );
}
