import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useIsProfilePublished } from '@/hooks/community/use-own-profile';

export default function TabsLayout(): ReactNode {
  const isProfilePublished = useIsProfilePublished();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isProfilePublished === true}>
        <Tabs.Screen name="community" />
      </Tabs.Protected>
    </Tabs>
  );
}
