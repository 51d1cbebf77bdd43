import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FlatList } from "react-native";

import { AppointmentCard } from "@/components/booking/appointment-card";
import { Badge } from "@/components/ui/badge";
import { Box } from "@/components/ui/elements";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Day } from "@/core/dates";
import { useToday } from "@/hooks/use-now";
import { formatDayInFull } from "@/lib/formats";
import type { ListFilter } from "./use-history";
import { useListing, type Row } from "./use-listing";

function DateBar({ day }: { day: Day }) {
  const today = useToday();
  return (
    <Box className="mt-1 rounded-[10px] bg-brand/10 px-3 py-1.5">
      <Text variant="overline" tone={day === today ? "brand" : "muted"} role="heading" aria-level={2}>
        {formatDayInFull(today, day)}
      </Text>
    </Box>
  );
}

function renderRow({ item: row }: { item: Row }) {
  if (row.kind === "job") return <AppointmentCard appointment={row.job} />;
  if (row.kind === "day") return <DateBar day={row.day} />;
  return (
    <Text variant="section" role="heading" aria-level={2} className="pt-3">
      Earlier
    </Text>
  );
}

interface ShortcutProps {
  isBack: boolean;
  overdue: number;
  onPress: () => void;
}

/** Skips the coming days, however many they are, or returns to them. */
function Shortcut({ isBack, overdue, onPress }: ShortcutProps) {
  return (
    <Touchable className="-my-1 flex-row flex-wrap items-center gap-x-1.5 py-3" onPress={onPress}>
      <Icon name={isBack ? "today" : "history"} size={18} tone="brand" />
      <Text variant="strong" tone="brand" className="grow">
        {isBack ? "Back to today" : "Show earlier"}
      </Text>
      {overdue > 0 && <Badge label={`${overdue} overdue`} tone="bad" icon="alarm" />}
    </Touchable>
  );
}

function NothingListed({ isFiltered, onClear }: { isFiltered: boolean; onClear: () => void }) {
  const navigation = useNavigation();
  return isFiltered ? (
    <EmptyState
      icon="search-off"
      title="No appointments match"
      hint="Try another name, plate or status."
      action={{ label: "Show all", onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="event-note"
      title="No appointments yet"
      hint="Jobs that you book are listed here by day."
      action={{ label: "Add an appointment", icon: "add", onPress: () => navigation.navigate("NewAppointment") }}
    />
  );
}

export function AppointmentList({ filter, onClearFilter }: { filter: ListFilter; onClearFilter: () => void }) {
  // A new search starts from today again, or it would miss what is booked.
  const [skippedIn, setSkippedIn] = useState<string>();
  const skipsUpcoming = skippedIn === filter.search;
  if (skippedIn !== undefined && !skipsUpcoming) setSkippedIn(undefined);
  const { key, rows, hasUpcoming, mayHaveEarlier, overdue, ending, showMore } = useListing(filter, skipsUpcoming);

  const nothing = skipsUpcoming ? (
    <EmptyState icon="history" title="No earlier appointments" />
  ) : (
    <NothingListed isFiltered={filter.status !== undefined || filter.search !== ""} onClear={onClearFilter} />
  );
  const endings = {
    more: <Loading />,
    unavailable: (
      <Notice tone="caution" icon="cloud-off" text="Older appointments load when the server can be reached." />
    ),
    end: null,
  };

  return (
    <FlatList
      // Another filter is another list, read from its top.
      key={key}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={7}
      windowSize={7}
      onEndReached={showMore}
      keyboardDismissMode="on-drag"
      {...useScrollProps(8)}
      ListHeaderComponent={
        skipsUpcoming || (hasUpcoming && mayHaveEarlier) ? (
          <Shortcut
            isBack={skipsUpcoming}
            overdue={overdue}
            onPress={() => setSkippedIn(skipsUpcoming ? undefined : filter.search)}
          />
        ) : null
      }
      ListEmptyComponent={ending === "more" ? null : nothing}
      ListFooterComponent={endings[ending]}
    />
  );
}
