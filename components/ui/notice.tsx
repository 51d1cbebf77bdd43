import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TINTS, type Tint } from "./tones";

interface NoticeProps {
  tone?: Tint;
  icon?: IconName;
  title?: string;
  /** Each becomes a paragraph. */
  text?: string | readonly string[];
  /** The buttons that deal with it. */
  children?: ReactNode;
}

export function Notice({ tone = "info", icon = "info-outline", title, text = [], children }: NoticeProps) {
  return (
    <Box
      role={tone === "bad" ? "alert" : "status"}
      className={cn("gap-2.5 rounded-[14px] border p-3", TINTS[tone].fill, TINTS[tone].border)}
    >
      <Box className="flex-row gap-2">
        <Icon name={icon} tone={tone} />
        <Box className="flex-1 gap-1">
          {title && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          {[text].flat().map((paragraph, index) => (
            <Text key={index}>{paragraph}</Text>
          ))}
        </Box>
      </Box>
      {children}
    </Box>
  );
}
