import { z } from "zod";

import { formatDuration, readDuration } from "@/core/durations";
import type { Money } from "@/core/money";
import { typed } from "@/core/schemas/typed";
import type { Priced } from "@/core/totals";

/** A price and a duration as people type them. */
export const pricedSchema = (money: Money) =>
  z.object({ priceMinor: typed(money.read), durationMin: typed(readDuration) });

export const pricedValues = (money: Money, priced: Priced | undefined) => ({
  priceMinor: priced ? money.editable(priced.priceMinor) : "",
  durationMin: priced ? formatDuration(priced.durationMin) : "",
});
