import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/ui/crash-boundary";
import { DialogHost, dismissQuestion, useIsAsking } from "@/components/ui/dialog";
import { Box } from "@/components/ui/elements";
import { SheetsHidden, useIsCovered } from "@/components/ui/layers";
import { PaletteProvider } from "@/components/ui/palette";
import { ToastHost } from "@/components/ui/toasts";
import { useOwnerNotifications } from "@/hooks/use-notifications";
import { useRefreshing } from "@/hooks/use-refreshing";
import { useCache } from "@/lib/cache/store";
import { cn } from "@/lib/cn";
import { restoreSession } from "@/lib/session/actions";
import { ownerOf, useSession } from "@/lib/session/store";
import { FONTS } from "./fonts";
import { deferred, preloadScreens } from "./lazy-screens";
import { Navigation } from "./navigation";
import { ScreenBoundary } from "./screen-boundary";

const WelcomeScreen = deferred("WelcomeScreen");
const SetupScreen = deferred("SetupScreen");
const FirstLoadScreen = deferred("FirstLoadScreen");

export function Root() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  useEffect(() => void restoreSession(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteProvider>
        <StatusBar style="auto" />
        <GestureHandlerRootView>
          <Box className="flex-1 bg-page">
            <CrashBoundary>{isRestored && (areFontsLoaded || fontError) && <Layers />}</CrashBoundary>
          </Box>
        </GestureHandlerRootView>
      </PaletteProvider>
    </SafeAreaProvider>
  );
}

function Layers() {
  const { account, token } = useSession();
  const isCovered = useIsCovered();
  const isAsking = useIsAsking();
  useRefreshing();
  useOwnerNotifications();
  useEffect(preloadScreens, []);
  // A question may name a client, and is not for whoever signs in next.
  useEffect(dismissQuestion, [token]);

  return (
    <>
      {/* After a refused token the screens stay mounted, out of sight, so that an open draft is still there. */}
      {account && (
        <Box key={ownerOf(account)} aria-hidden={isCovered || isAsking} className={cn("flex-1", !token && "hidden")}>
          <SheetsHidden value={!token}>
            <ScreenBoundary>
              <SignedIn />
            </ScreenBoundary>
          </SheetsHidden>
        </Box>
      )}
      {!token && (
        <ScreenBoundary>
          <WelcomeScreen />
        </ScreenBoundary>
      )}
      <ToastHost />
      {!isCovered && <DialogHost />}
    </>
  );
}

function SignedIn() {
  const hasBusiness = useCache(({ business }) => business !== null);
  const needsSetup = useCache((cache) => cache.needsSetup);
  if (hasBusiness) return <Navigation />;
  return needsSetup ? <SetupScreen /> : <FirstLoadScreen />;
}
