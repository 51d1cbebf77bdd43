import { useNavigation, useRoute, type NavigationProp, type RouteProp } from "@react-navigation/native";
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from "react";

import { addPeriods, isDay, type Day } from "@/core/dates";
import { LIMITS } from "@/core/limits";
import { useToday } from "@/hooks/use-now";
import { usePreferences } from "@/lib/preferences";
import type { CalendarView, StackParams, TabParams } from "@/lib/routes";

export const VIEWS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
] as const satisfies { value: CalendarView; label: string }[];

export const isBookableDay = (day: unknown): day is Day =>
  typeof day === "string" && isDay(day) && day >= `${LIMITS.firstYear}-01-01` && day <= `${LIMITS.lastYear}-12-31`;

/** A change to the route renders every navigator, so it waits until the calendar is drawn. */
const ROUTE_DELAY_MS = 100;

/** Which view shows which date. It lives in the route, and so in a browser's address, where anything can be typed. */
export function useCalendarPlace() {
  const navigation = useNavigation<NavigationProp<TabParams & StackParams, "Calendar">>();
  const { params } = useRoute<RouteProp<TabParams, "Calendar">>();
  const [aheadOfRoute, setAheadOfRoute] = useState<{ view: CalendarView; date: Day }>();
  const wanted = aheadOfRoute ?? params;
  const today = useToday();
  const view = VIEWS.find(({ value }) => value === wanted?.view)?.value ?? usePreferences.getState().calendarView;
  const date = isBookableDay(wanted?.date) ? wanted.date : today;

  const show = useCallback((nextView: CalendarView, nextDate: Day) => {
    if (isBookableDay(nextDate)) setAheadOfRoute({ view: nextView, date: nextDate });
  }, []);

  // A calendar that was left on today in the evening shows the new day in the morning.
  const lastToday = useRef(today);
  useEffect(() => {
    if (lastToday.current !== today && lastToday.current === date) navigation.setParams({ date: today });
    lastToday.current = today;
  }, [today, date, navigation]);

  const place = useMemo(
    () => ({
      view,
      date,
      today,
      show,
      // From the newest place, since the grid that is swiped may still show an older one.
      step: (count: -1 | 1) =>
        setAheadOfRoute((ahead) => {
          const from = ahead ?? { view, date };
          const next = addPeriods(from.date, count, from.view);
          return isBookableDay(next) ? { view: from.view, date: next } : ahead;
        }),
      /** Opens a new appointment, with its suggestions on the date in view. */
      book: () => navigation.navigate("NewAppointment", date === today ? undefined : { day: date }),
    }),
    [view, date, today, show, navigation],
  );

  // The controls answer at once, and someone who taps through several weeks waits only for the last.
  const drawn = useDeferredValue(place);

  useEffect(() => {
    if (!aheadOfRoute || drawn !== place) return;
    const timer = setTimeout(() => {
      navigation.setParams(aheadOfRoute);
      setAheadOfRoute((ahead) => (ahead === aheadOfRoute ? undefined : ahead));
      usePreferences.setState({ calendarView: place.view });
    }, ROUTE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [aheadOfRoute, drawn, place, navigation]);

  return { place, drawn };
}

export type CalendarPlace = ReturnType<typeof useCalendarPlace>["place"];
