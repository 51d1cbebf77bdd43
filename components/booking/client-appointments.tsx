import type { ReactElement } from "react";
import { SectionList } from "react-native";

import { useClientHistory } from "@/components/clients/use-client-history";
import { Overline } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { ListEnd } from "@/components/ui/list-end";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import type { HistoryGroup } from "@/core/client-history";
import { AppointmentCard } from "./appointment-card";

/** A section without an `empty` text is left out while it is empty. */
const SECTIONS: { key: HistoryGroup; title: string; empty?: string }[] = [
  { key: "upcoming", title: "Upcoming", empty: "Nothing booked" },
  { key: "overdue", title: "Overdue" },
  { key: "visits", title: "Visit history", empty: "No visits yet" },
  { key: "missed", title: "Cancelled and no-shows" },
];

/** Every appointment of one client, in a list that scrolls together with `header`. */
export function ClientAppointments({ clientId, header }: { clientId: string; header: ReactElement }) {
  const { groups, paging } = useClientHistory(clientId);
  const sections = SECTIONS.map((section) => ({ ...section, data: groups[section.key] })).filter(
    ({ data, empty }) => data.length > 0 || empty,
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      {...useScrollProps()}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <Overline className="pb-2 pt-4">{section.title}</Overline>}
      renderItem={({ item }) => (
        <Box className="pb-2">
          <AppointmentCard appointment={item} leadsWith="day" />
        </Box>
      )}
      renderSectionFooter={({ section: { key, data, empty } }) => {
        if (key === "visits" && paging.remainder !== "none") return <ListEnd noun="appointments" {...paging} />;
        return data.length === 0 ? (
          <Text tone="muted" className="pb-2">
            {empty}
          </Text>
        ) : null;
      }}
    />
  );
}
