import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconButton } from "./button";
import { Box } from "./elements";
import { Bar } from "./screen";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  /** Buttons on the right. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Bar className="flex-row items-center py-1.5">
      <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
        {title}
      </Text>
      <Box className="-mr-1 flex-row items-center">
        <IconButton icon="settings" kind="round" label="Settings" onPress={() => navigation.navigate("Settings")} />
        {children}
      </Box>
    </Bar>
  );
}

/** A form is left with ✕, any other screen with an arrow. */
export function StackHeader({ title, isForm, children }: HeaderProps & { isForm?: boolean }) {
  const navigation = useNavigation();
  return (
    <Bar className="flex-row items-center gap-1 py-1.5">
      <IconButton
        icon={isForm ? "close" : "arrow-back"}
        label={isForm ? "Close" : "Back"}
        className="-ml-2.5"
        onPress={navigation.goBack}
      />
      <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
        {title}
      </Text>
      {children}
    </Bar>
  );
}
