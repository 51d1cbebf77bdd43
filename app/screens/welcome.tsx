import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import mark from "@/assets/mark.png";
import { SignInForm } from "@/components/settings/sign-in-form";
import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { welcomeGradient } from "@/theme.config";

export function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Box role="main" className="flex-1 overflow-hidden">
      <StatusBar style="light" />
      <LinearGradient colors={welcomeGradient} style={StyleSheet.absoluteFill} />
      <Box className="absolute -bottom-64 h-[520px] w-[520px] self-center rounded-full bg-on-dark/5" />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center px-gutter">
          <Box
            className="w-full max-w-[440px] gap-7 self-center"
            style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
          >
            <Box className="items-center gap-2">
              <Box className="mb-2 rounded-[28px] border border-on-dark/30 bg-on-dark/15 p-4">
                <Image source={mark} aria-hidden style={{ width: 76, height: 76 }} />
              </Box>
              <Text variant="display" tone="onDark" role="heading" className="text-center">
                Car Service Appointment Scheduler
              </Text>
              <Text tone="onDark" className="text-center opacity-90">
                Quote the job, find the time, book it.
              </Text>
            </Box>
            <SignInForm />
          </Box>
        </ScrollView>
      </KeyboardAvoidingView>
    </Box>
  );
}
