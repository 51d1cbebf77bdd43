import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TINTS, type Tint } from "./tones";

export function Badge({ label, tone = "brand", icon }: { label: string | number; tone?: Tint; icon?: IconName }) {
  return (
    <Box className={cn("flex-row items-center gap-1 rounded-full px-2 py-0.5", TINTS[tone].fill)}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tiny" tone={tone}>
        {label}
      </Text>
    </Box>
  );
}
