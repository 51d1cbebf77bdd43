import { memo } from "react";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { servicesSummary } from "@/core/names";
import type { Transaction } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { useCache } from "@/lib/cache/store";
import { cn } from "@/lib/cn";
import { FLOWS, signed } from "./flows";

interface TransactionCardProps {
  transaction: Transaction;
  onPress: (transaction: Transaction) => void;
}

export const TransactionCard = memo(function TransactionCard({ transaction, onPress }: TransactionCardProps) {
  const { type, amountMinor, category, date, note, appointmentId } = transaction;
  const { money, dayAndTime } = useFormats();
  const lines = useCache(({ appointments }) => (appointmentId ? appointments.get(appointmentId)?.items : undefined));
  const { sign, tone, icon } = FLOWS[type];

  return (
    <Card className="mb-2 flex-row items-center gap-3 p-3" onPress={() => onPress(transaction)}>
      <Box className={cn("h-9 w-9 items-center justify-center rounded-xl", TINTS[tone].fill)}>
        <Icon name={appointmentId ? "build" : icon} size={18} tone={tone} />
      </Box>
      <Box className="flex-1">
        <Box className="flex-row justify-between gap-3">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {lines ? servicesSummary(lines) : category}
          </Text>
          <Text variant="row" tone={tone} figures className="shrink">
            {signed(money, sign * amountMinor)}
          </Text>
        </Box>
        {note && (
          <Text variant="detail" numberOfLines={1}>
            {note}
          </Text>
        )}
        <Text variant="detail" tone="muted" figures>
          {dayAndTime(Date.parse(date))}
        </Text>
      </Box>
    </Card>
  );
});
