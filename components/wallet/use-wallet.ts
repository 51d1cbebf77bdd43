import type { Day, Period } from "@/core/dates";
import type { Transaction, WalletReport } from "@/core/records";
import { walletPeriod } from "@/core/wallet-periods";
import { useBusiness } from "@/hooks/use-business";
import { useAnswer } from "@/hooks/use-loaded";
import { usePagedAnswer } from "@/hooks/use-paged-answer";
import { get } from "@/lib/api/request";

const reportOf = (period: Period, date: Day) => get<WalletReport>("/wallet", { period, date });

/** The server's last answers about the period that holds `day`. */
export function useWallet(period: Period, day: Day) {
  const { start, end } = walletPeriod(day, period, useBusiness().timeZone);
  const range = { from: new Date(start).toISOString(), to: new Date(end).toISOString() };

  // Kept by itself: offline, each period's report would give the balance of whenever it was last viewed.
  const balance = useAnswer("balance", async () => (await reportOf("day", day)).balanceMinor);
  const report = useAnswer(`wallet ${range.from} ${range.to}`, () => reportOf(period, day));
  const transactions = usePagedAnswer<Transaction>("/transactions", range);

  return { balance, report, transactions };
}
