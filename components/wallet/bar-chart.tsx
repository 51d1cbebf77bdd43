import Svg, { Line, Rect } from "react-native-svg";

import { Box } from "@/components/ui/elements";
import { usePalette } from "@/components/ui/palette";
import { Text } from "@/components/ui/text";
import type { Day, Period } from "@/core/dates";
import type { WalletReport } from "@/core/records";
import { dayAt } from "@/core/zones";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { formatDay } from "@/lib/formats";
import { FLOW_TYPES, FLOWS } from "./flows";

const HEIGHT = 112;
/** Keeps a small amount visible beside a large one. */
const LOWEST_BAR = 2;
/** Of a bucket's width. Its two bars meet in the middle. */
const BAR_SHARE = 0.36;

interface Axis {
  unit: string;
  /** Which buckets have a label: few enough for a small phone. */
  isLabelled: (index: number) => boolean;
  label: (day: Day, time: string) => string;
  /** What a screen reader calls a bucket. */
  name: (day: Day, time: string) => string;
}

const AXES: Record<Period, Axis> = {
  day: { unit: "hour", isLabelled: (hour) => hour % 6 === 3, label: (_, time) => time, name: (_, time) => time },
  week: {
    unit: "day",
    isLabelled: () => true,
    label: (day) => formatDay(day, "weekday"),
    name: (day) => formatDay(day, "long"),
  },
  month: {
    unit: "day",
    isLabelled: (index) => index % 5 === 4 || index === 0,
    label: (day) => String(Number(day.slice(8))),
    name: (day) => formatDay(day, "long"),
  },
  year: {
    unit: "month",
    isLabelled: () => true,
    label: (day) => formatDay(day, "month").slice(0, 1),
    name: (day) => formatDay(day, "month"),
  },
};

/** Income against expense. Without `buckets` it only holds its place. */
export function BarChart({ period, buckets = [] }: { period: Period; buckets?: WalletReport["buckets"] }) {
  const palette = usePalette();
  const { timeZone } = useBusiness();
  const { money, time } = useFormats();
  const axis = AXES[period];

  const columns = buckets.map((bucket) => {
    const start = Date.parse(bucket.start);
    const when = [dayAt(start, timeZone), time(start)] as const;
    return { ...bucket, label: axis.label(...when), name: axis.name(...when) };
  });
  const peak = Math.max(0, ...buckets.flatMap(({ incomeMinor, expenseMinor }) => [incomeMinor, expenseMinor]));
  const across = (position: number) => `${(100 * position) / buckets.length}%` as const;

  const summary = columns
    .filter(({ incomeMinor, expenseMinor }) => incomeMinor + expenseMinor > 0)
    .map(
      ({ name, incomeMinor, expenseMinor }) =>
        `${name}: income ${money.format(incomeMinor)}, expense ${money.format(expenseMinor)}.`,
    )
    .join(" ");

  return (
    <Box
      accessible
      role="img"
      aria-label={`Income against expense by ${axis.unit}. ${summary || "Nothing to show."}`}
      aria-hidden={buckets.length === 0}
      className="gap-1"
    >
      <Text variant="tiny" tone="muted" figures>
        {peak > 0 ? money.format(peak) : " "}
      </Text>
      <Svg width="100%" height={HEIGHT}>
        {[1, HEIGHT / 2, HEIGHT - 1].map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={palette.line} />
        ))}
        {buckets.flatMap((bucket, index) =>
          FLOW_TYPES.map((type, side) => {
            const { sum, tone } = FLOWS[type];
            if (bucket[sum] === 0) return null;
            const height = Math.max(LOWEST_BAR, (HEIGHT * bucket[sum]) / peak);
            const x = across(index + 0.5 + (side - 1) * BAR_SHARE);
            const shape = { x, y: HEIGHT - height, width: across(BAR_SHARE), height, rx: 2 };
            return <Rect key={bucket.start + type} {...shape} fill={palette[tone]} />;
          }),
        )}
      </Svg>
      <Box className="h-5">
        {columns.map(
          ({ start, label }, index) =>
            axis.isLabelled(index) && (
              <Text
                key={start}
                variant="tiny"
                tone="muted"
                maxFontSizeMultiplier={1.2}
                className="absolute -ml-8 w-16 text-center"
                style={{ left: across(index + 0.5) }}
              >
                {label}
              </Text>
            ),
        )}
      </Box>
    </Box>
  );
}
