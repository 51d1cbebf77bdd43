import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { usePalette } from "@/components/ui/palette";
import type { StackParams } from "@/lib/routes";
import { deferred } from "./lazy-screens";
import { forgetAddress, LINKING } from "./linking";
import { StackFrame } from "./screen-frame";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackParams>();

const SettingsScreen = deferred("SettingsScreen");
const NewAppointmentScreen = deferred("NewAppointmentScreen");
const AppointmentScreen = deferred("AppointmentScreen");
const ClientScreen = deferred("ClientScreen");
const ImportContactsScreen = deferred("ImportContactsScreen");

export function Navigation() {
  const { scheme, brand, page, card, ink, line } = usePalette();
  const colors = { ...DefaultTheme.colors, primary: brand, background: page, card, text: ink, border: line };
  useEffect(() => forgetAddress, []);

  return (
    <NavigationContainer linking={LINKING} theme={{ ...DefaultTheme, dark: scheme === "dark", colors }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, navigation, children }) => (
          <StackFrame onBack={route.name === "Tabs" ? undefined : navigation.goBack}>{children}</StackFrame>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} options={{ title: "New appointment" }} />
        <Stack.Screen name="Appointment" component={AppointmentScreen} getId={({ params }) => params.id} />
        <Stack.Screen name="Client" component={ClientScreen} getId={({ params }) => params.id} />
        <Stack.Screen name="ImportContacts" component={ImportContactsScreen} options={{ title: "Import contacts" }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
