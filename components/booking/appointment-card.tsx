import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { servicesSummary, vehicleWithPlate } from "@/core/names";
import type { Appointment } from "@/core/records";
import { isOverdue } from "@/core/statuses";
import { dayAt } from "@/core/zones";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { spanOf } from "@/lib/cache/derived";
import { formatDay } from "@/lib/formats";
import { STATUS_LOOK, StatusBadge } from "./status-look";
import { useIsOverbooked } from "./use-overbooked";
import { useParties } from "./use-parties";

/** The status, and what about the job needs the owner's attention. */
export function JobBadges({ appointment }: { appointment: Appointment }) {
  const now = useNow();
  const isOverbooked = useIsOverbooked(appointment.id);
  return (
    <Box className="shrink flex-row flex-wrap gap-1.5">
      <StatusBadge status={appointment.status} />
      {isOverdue(appointment, now) && <Badge label="Overdue" tone="bad" icon="alarm" />}
      {isOverbooked && <Badge label="Overbooked" tone="bad" icon="warning" />}
    </Box>
  );
}

interface AppointmentCardProps {
  appointment: Appointment;
  /** On a client's own page the day takes the place of their name. */
  leadsWith?: "client" | "day";
}

/** One appointment in a list. It opens the editor. */
export const AppointmentCard = memo(function AppointmentCard({
  appointment,
  leadsWith = "client",
}: AppointmentCardProps) {
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const { money, times } = useFormats();
  const { clientName, vehicle } = useParties(appointment);
  const span = spanOf(appointment);

  return (
    <Card
      edge={STATUS_LOOK[appointment.status].tone}
      className="gap-1 py-3"
      onPress={() => navigation.navigate("Appointment", { id: appointment.id })}
    >
      <Box className="flex-row justify-between gap-3">
        <Text variant="row" numberOfLines={1} className="shrink">
          {leadsWith === "day" ? formatDay(dayAt(span.start, timeZone), "withYear") : clientName}
        </Text>
        <Text variant="row" tone="brand" figures>
          {money.format(appointment.totalMinor)}
        </Text>
      </Box>
      {vehicle && (
        <Text variant="detail" numberOfLines={1}>
          {vehicleWithPlate(vehicle)}
        </Text>
      )}
      <Text variant="detail" tone="muted" numberOfLines={1}>
        {servicesSummary(appointment.items)}
      </Text>
      <Box className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="strong" figures>
          {times(span)}
        </Text>
        <JobBadges appointment={appointment} />
      </Box>
    </Card>
  );
});
