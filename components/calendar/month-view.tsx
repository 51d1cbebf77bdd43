import { useCallback } from "react";
import { FlatList, ScrollView } from "react-native";

import { AppointmentCard } from "@/components/booking/appointment-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { MonthGrid } from "@/components/ui/month-grid";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Day } from "@/core/dates";
import { useFormats } from "@/hooks/use-business";
import { useWidth } from "@/hooks/use-width";
import { formatDay } from "@/lib/formats";
import { CLEAR_OF_ADD_BUTTON } from "./add-button";
import { loadWords, NO_APPOINTMENTS } from "./day-load";
import { SwipeSurface } from "./gesture-surfaces";
import { MonthCell } from "./month-cell";
import type { CalendarDay } from "./use-agendas";
import type { CalendarPlace } from "./use-calendar-place";

function ChosenDayHeading({ agenda, onOpen }: { agenda: CalendarDay; onOpen: () => void }) {
  const { dayAndTime, end } = useFormats();
  return (
    <>
      <Box className="flex-row items-center justify-between gap-2">
        <Box className="shrink">
          <Text variant="section" role="heading" aria-level={2}>
            {formatDay(agenda.day, "long")}
          </Text>
          <Text variant="caption" tone="muted">
            {loadWords(agenda)}
          </Text>
        </Box>
        <Button label="Open day" kind="plain" compact className="-mr-2 px-2" onPress={onOpen} />
      </Box>
      {agenda.timeOff.map(({ item, span }) => (
        <Notice
          key={item.id}
          tone="caution"
          icon="beach-access"
          title={item.label}
          text={`${dayAndTime(span.start)} – ${end(span)}`}
        />
      ))}
    </>
  );
}

/** The month, with the chosen day's cards beneath it or, on a wide screen, beside it. */
export function MonthView({ place, agendas }: { place: CalendarPlace; agendas: CalendarDay[] }) {
  const { date, today, show, step, book } = place;
  const { isWide, gutter } = useWidth();
  const choose = useCallback((day: Day) => show("month", day), [show]);
  const agendaOf = (day: Day) => agendas.find((agenda) => agenda.day === day);
  const chosen = agendaOf(date);
  if (!chosen) return null;

  const renderDay = (day: Day) => {
    const agenda = agendaOf(day);
    const looks = { isToday: day === today, isChosen: day === date, isTall: isWide };
    return agenda && <MonthCell agenda={agenda} {...looks} onChoose={choose} />;
  };
  const month = (
    <SwipeSurface onSwipe={step}>
      <Card className="px-1 pb-1 pt-2.5">
        <MonthGrid month={date} renderDay={renderDay} />
      </Card>
    </SwipeSurface>
  );
  const cards = (
    <FlatList
      data={[...chosen.work, ...chosen.calledOff].sort((a, b) => a.span.start - b.span.start)}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: piece }) => <AppointmentCard appointment={piece.item} />}
      initialNumToRender={isWide ? 8 : 4}
      contentContainerStyle={{ gap: 8, paddingHorizontal: isWide ? 0 : gutter, paddingBottom: CLEAR_OF_ADD_BUTTON }}
      ListHeaderComponent={
        <Box className="gap-2">
          {!isWide && month}
          <ChosenDayHeading agenda={chosen} onOpen={() => show("day", date)} />
        </Box>
      }
      ListEmptyComponent={
        chosen.knowledge === "known" ? <Button label={NO_APPOINTMENTS} kind="neutral" onPress={book} /> : null
      }
    />
  );

  if (!isWide) return cards;
  return (
    <Box className="flex-1 flex-row gap-6" style={{ paddingInline: gutter }}>
      <Box className="flex-[3]">
        <ScrollView>{month}</ScrollView>
      </Box>
      <Box className="flex-[2]">{cards}</Box>
    </Box>
  );
}
