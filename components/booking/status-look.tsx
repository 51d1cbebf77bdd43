import { Badge } from "@/components/ui/badge";
import type { IconName } from "@/components/ui/icon";
import type { Tint } from "@/components/ui/tones";
import type { Status } from "@/core/records";
import { STATUS_NAMES } from "@/core/statuses";

/** A status looks the same everywhere, and never by its colour alone. */
export const STATUS_LOOK: Record<Status, { tone: Tint; icon: IconName }> = {
  scheduled: { tone: "info", icon: "schedule" },
  completed: { tone: "good", icon: "check-circle" },
  cancelled: { tone: "bad", icon: "cancel" },
  no_show: { tone: "caution", icon: "person-off" },
};

export function StatusBadge({ status }: { status: Status }) {
  return <Badge label={STATUS_NAMES[status]} {...STATUS_LOOK[status]} />;
}
