import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "./button";
import { Box } from "./elements";
import { Icon, type IconName } from "./icon";
import { usePalette } from "./palette";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The button that fixes it. */
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Stands beneath that button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps) {
  return (
    <Box className="grow items-center justify-center gap-2 px-4 py-10">
      <Icon name={icon} size={48} tone="muted" />
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {hint && (
        <Text tone="muted" className="max-w-80 text-center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 px-6" />}
      {children}
    </Box>
  );
}

export function Loading() {
  return (
    <Box className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label="Loading" color={usePalette().brand} />
    </Box>
  );
}
