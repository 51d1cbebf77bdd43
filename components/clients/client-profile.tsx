import { Linking } from "react-native";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { callLink, writeLink } from "@/core/contact-links";
import type { Client, ClientWithSpend } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { figureOf, isOutdated, useAnswer } from "@/hooks/use-loaded";
import { get } from "@/lib/api/request";
import { showProblem } from "@/lib/toast";
import { InitialsTile } from "./client-card";

interface ContactLinkProps {
  verb: string;
  icon: IconName;
  text: string;
  url: string;
}

function ContactLink({ verb, icon, text, url }: ContactLinkProps) {
  const open = () => Linking.openURL(url).catch(() => showProblem("This device has no app for that."));
  return (
    <Touchable
      aria-label={`${verb} ${text}`}
      className="flex-row items-center gap-2.5 rounded-xl bg-brand/10 px-3 py-2"
      onPress={open}
    >
      <Icon name={icon} size={18} tone="brand" />
      <Text variant="strong" tone="brand" className="min-w-0 flex-1">
        {text}
      </Text>
    </Touchable>
  );
}

function Fact({ label, value, hint }: { label: string; value: string; hint?: string }) {
  return (
    <Box accessible className="gap-1">
      <Box className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text tone="muted">{label}</Text>
        <Text variant="row" figures>
          {value}
        </Text>
      </Box>
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Box>
  );
}

function LifetimeSpend({ clientId }: { clientId: string }) {
  const { money } = useFormats();
  const spend = useAnswer(`spend of ${clientId}`, async () => {
    return (await get<ClientWithSpend>(`/clients/${clientId}`)).lifetimeSpendMinor;
  });
  const hint = isOutdated(spend) ? "From an earlier look. It may be out of date." : undefined;
  return <Fact label="Lifetime spend" value={figureOf(spend, money.format)} hint={hint} />;
}

function remindersOf({ email, emailOptOut }: Client) {
  if (!emailOptOut) return { value: email ? "Allowed" : "No email address" };
  return { value: "Opted out", hint: "Only the client can resubscribe, through the link in one of their reminders." };
}

export function ClientProfile({ client }: { client: Client }) {
  const { id, name, phone, email, note } = client;
  const call = phone && callLink(phone);
  return (
    <Card className="gap-3 p-4">
      <Box className="flex-row items-center gap-3">
        <InitialsTile name={name} />
        <Text variant="heading" role="heading" aria-level={2} className="min-w-0 flex-1">
          {name}
        </Text>
      </Box>
      {(phone || email) && (
        <Box className="gap-2">
          {phone && (call ? <ContactLink verb="Call" icon="call" text={phone} url={call} /> : <Text>{phone}</Text>)}
          {email && <ContactLink verb="Write to" icon="mail" text={email} url={writeLink(email)} />}
        </Box>
      )}
      {note && <Text selectable>{note}</Text>}
      <Box className="gap-2 border-t border-line pt-3">
        <LifetimeSpend clientId={id} />
        <Fact label="Email reminders" {...remindersOf(client)} />
      </Box>
    </Card>
  );
}
