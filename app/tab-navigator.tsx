import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNotificationTaps } from "@/hooks/use-notifications";
import type { TabParams } from "@/lib/routes";
import { deferred } from "./lazy-screens";
import { ScreenFrame } from "./screen-frame";
import { CalendarTab } from "./tabs/calendar";

const Tabs = createBottomTabNavigator<TabParams>();

const AppointmentsTab = deferred("AppointmentsTab");
const ClientsTab = deferred("ClientsTab");
const ServicesTab = deferred("ServicesTab");
const WalletTab = deferred("WalletTab");

const ICONS: Record<keyof TabParams, IconName> = {
  Calendar: "calendar-today",
  Appointments: "event-note",
  Clients: "people",
  Services: "build",
  Wallet: "account-balance-wallet",
};

/** The stock bar gives each tab the same width, which clips "Appointments" on a small phone. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <Box
      role="navigation"
      className="items-center border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <Box role="tablist" className="w-full max-w-[720px] flex-row">
        {state.routes.map(({ key, name, params }, index) => {
          const isOpen = index === state.index;
          const tone = isOpen ? "brand" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isOpen}
              className="min-h-[60px] min-w-11 shrink grow items-center justify-center gap-1"
              onPress={() => navigation.navigate(name, params)}
            >
              <Icon name={ICONS[name as keyof TabParams]} size={22} tone={tone} />
              {/* The labels keep their size, as the system's own tab bars do: five of them have no room to grow. */}
              <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

/** In a browser a closed tab lies behind the open one, where it would still be painted, and found by the Tab key. */
function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <Box className={isOpen ? "flex-1" : "dormant flex-1"}>
      <ScreenFrame>{children}</ScreenFrame>
    </Box>
  );
}

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Calendar" component={CalendarTab} />
      <Tabs.Screen name="Appointments" component={AppointmentsTab} />
      <Tabs.Screen name="Clients" component={ClientsTab} />
      <Tabs.Screen name="Services" component={ServicesTab} />
      <Tabs.Screen name="Wallet" component={WalletTab} />
    </Tabs.Navigator>
  );
}
