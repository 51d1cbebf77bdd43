import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { TINTS, type Tint } from "@/components/ui/tones";
import type { Period } from "@/core/dates";
import type { WalletReport } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { figureOf, type Asked } from "@/hooks/use-loaded";
import { cn } from "@/lib/cn";
import { BarChart } from "./bar-chart";
import { FLOW_TYPES, FLOWS, signed } from "./flows";

/** The most characters that a small phone fits on a line of the largest type. */
const DISPLAY_LENGTH = 12;

export function BalanceCard({ balance }: { balance: Asked<number> }) {
  const { money } = useFormats();
  const amount = figureOf(balance, money.format);
  return (
    <Box accessible testID="balance" className="rounded-2xl bg-brand p-4">
      <Text variant="overline" tone="onBrand">
        Balance
      </Text>
      <Text
        variant={amount.length > DISPLAY_LENGTH ? "title" : "display"}
        tone="onBrand"
        figures
        maxFontSizeMultiplier={1.2}
      >
        {amount}
      </Text>
    </Box>
  );
}

interface FigureProps {
  label: string;
  amount: string;
  /** The colour of its bars. */
  legend?: Tint;
}

function Figure({ label, amount, legend }: FigureProps) {
  return (
    <Box accessible testID={label.toLowerCase()} className="grow gap-0.5">
      <Box className="flex-row items-center gap-1.5">
        {legend && <Box className={cn("h-2 w-2 rounded-full", TINTS[legend].solid)} />}
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </Box>
      <Text variant="row" tone={legend} figures>
        {amount}
      </Text>
    </Box>
  );
}

export function PeriodSummary({ period, report: asked }: { period: Period; report: Asked<WalletReport> }) {
  const { money } = useFormats();
  const shown = (amountOf: (report: WalletReport) => number) =>
    figureOf(asked, (report) => signed(money, amountOf(report)));

  return (
    <Card className="gap-3 p-4 pb-2">
      <Box className="flex-row flex-wrap gap-x-2 gap-y-2">
        {FLOW_TYPES.map((type) => {
          const { name, sign, sum, tone } = FLOWS[type];
          return <Figure key={type} label={name} legend={tone} amount={shown((report) => sign * report[sum])} />;
        })}
        <Figure label="Net" amount={shown(({ netMinor }) => netMinor)} />
      </Box>
      <BarChart period={period} buckets={asked.answer?.buckets} />
    </Card>
  );
}
