import { useSyncExternalStore } from "react";

import { MINUTE, type Day } from "@/core/dates";
import { dayAt } from "@/core/zones";
import { useBusiness } from "./use-business";

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function everyMinute(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        onTick();
        wait();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

/** The time, to the minute. */
export const useNow = (): number => useSyncExternalStore(everyMinute, thisMinute);

/** Today in the business's zone. It renders again only when the day changes. */
export function useToday(): Day {
  const { timeZone } = useBusiness();
  return useSyncExternalStore(everyMinute, () => dayAt(Date.now(), timeZone));
}
