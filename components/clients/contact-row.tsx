import { memo } from "react";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Newcomer } from "@/core/contacts";
import type { DeviceContact } from "@/lib/device/types";

interface ContactRowProps {
  newcomer: Newcomer<DeviceContact>;
  isChosen: boolean;
  onToggle: (contactId: string) => void;
}

/** Shows a contact as the client that it would become. */
export const ContactRow = memo(function ContactRow({ newcomer, isChosen, onToggle }: ContactRowProps) {
  const { name, phone, email } = newcomer.client;
  return (
    <Card
      role="checkbox"
      aria-checked={isChosen}
      className="mb-2 flex-row items-center gap-3 py-3"
      onPress={() => onToggle(newcomer.contact.id)}
    >
      <Icon name={isChosen ? "check-box" : "check-box-outline-blank"} size={24} tone={isChosen ? "brand" : "muted"} />
      <Box className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {[phone, email].filter(Boolean).join(" · ") || "No phone or email"}
        </Text>
      </Box>
    </Card>
  );
});
