import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Text } from "./text";
import { TINTS, type Tint } from "./tones";
import { Touchable, type TouchableProps } from "./touchable";

interface CardProps extends Partial<
  Pick<TouchableProps, "onPress" | "role" | "aria-label" | "aria-checked" | "testID">
> {
  /** Colours the left edge. */
  edge?: Tint;
  className?: string;
  children: ReactNode;
}

export function Card({ edge, className, children, onPress, ...props }: CardProps) {
  const surface = cn("overflow-hidden rounded-2xl border border-line bg-card p-3.5", edge && "pl-gutter", className);
  const content = (
    <>
      {edge && <Box className={cn("absolute bottom-0 left-0 top-0 w-[5px]", TINTS[edge].solid)} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable className={surface} onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    <Box className={surface} {...props}>
      {content}
    </Box>
  );
}

/** A card of a form or a detail screen, under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card className="gap-3 p-4">
      <Overline>{title}</Overline>
      {children}
    </Card>
  );
}

export function Overline({ children, className }: { children: string; className?: string }) {
  return (
    <Text variant="overline" tone="muted" role="heading" aria-level={2} className={className}>
      {children}
    </Text>
  );
}
