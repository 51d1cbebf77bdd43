import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { vehicleWithPlate } from "@/core/names";
import { spanFrom } from "@/core/spans";
import { sumOf } from "@/core/totals";
import { dayAt } from "@/core/zones";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { formatDay } from "@/lib/formats";
import { LineList } from "./line-list";
import type { Booking } from "./use-booking";
import { useParties } from "./use-parties";

export function SummaryCard({ booking }: { booking: Booking }) {
  const { base, draft, totals, canEdit, canMove, setStep } = booking;
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const { money, time, times } = useFormats();
  const { client, clientName, vehicle } = useParties(draft);
  const discountMinor = sumOf(draft.items).priceMinor - totals.totalMinor;
  const { start } = draft;

  return (
    <Card className="py-1.5" testID="summary">
      <Fact
        icon="event"
        title={start === null ? "Choose a time" : formatDay(dayAt(start, timeZone), "full")}
        detail={
          start === null ? undefined : totals.durationMin > 0 ? times(spanFrom(start, totals.durationMin)) : time(start)
        }
        onPress={canMove ? () => setStep("time") : undefined}
      />
      <Box className="flex-row items-center">
        <Fact
          icon="directions-car"
          title={client || base ? clientName : "Choose a client"}
          detail={[vehicle && vehicleWithPlate(vehicle), client?.phone].filter(Boolean).join("\n") || undefined}
          onPress={canEdit ? () => setStep("client") : undefined}
        />
        {client && (
          <IconButton
            icon="person-outline"
            kind="round"
            label={`Details of ${client.name}`}
            className="-mr-1"
            onPress={() => navigation.navigate("Client", { id: client.id })}
          />
        )}
      </Box>

      <Box className="mt-1.5 border-t border-line pt-1">
        {draft.items.length === 0 && <Fact icon="build" title="Pick services" onPress={() => setStep("services")} />}
        <LineList items={draft.items} edit={canEdit ? booking.edit : undefined} />
      </Box>
      <Box className="mt-1 gap-1 border-t border-line py-2">
        {discountMinor > 0 && (
          <Box className="flex-row justify-between gap-2">
            <Text tone="muted">Discount</Text>
            <Text figures>{money.format(-discountMinor)}</Text>
          </Box>
        )}
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="section">Total</Text>
          <Text variant="heading" tone="brand" figures>
            {money.format(totals.totalMinor)}
          </Text>
        </Box>
      </Box>
    </Card>
  );
}

interface FactProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

function Fact({ icon, title, detail, onPress }: FactProps) {
  const row = "min-h-12 shrink grow flex-row items-center gap-3 py-1";
  const content = (
    <>
      <Box className="h-8 w-8 items-center justify-center rounded-[10px] bg-brand/10">
        <Icon name={icon} size={18} tone="brand" />
      </Box>
      <Box className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </Box>
    </>
  );
  return onPress ? (
    <Touchable className={row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <Box className={row}>{content}</Box>
  );
}
