import { useCallback, useState } from "react";
import { FlatList } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Overline } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/headers";
import { ListEnd } from "@/components/ui/list-end";
import { Notice } from "@/components/ui/notice";
import { PeriodBar } from "@/components/ui/period-bar";
import { Screen } from "@/components/ui/screen";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Segmented } from "@/components/ui/segmented";
import { BalanceCard, PeriodSummary } from "@/components/wallet/summary";
import { TransactionCard } from "@/components/wallet/transaction-card";
import { TransactionSheet } from "@/components/wallet/transaction-sheet";
import { usePeriod } from "@/components/wallet/use-period";
import { useWallet } from "@/components/wallet/use-wallet";
import type { Transaction } from "@/core/records";
import { isOutdated } from "@/hooks/use-loaded";
import { formatPeriod } from "@/lib/formats";

const PERIODS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
] as const;

export function WalletTab() {
  const { period, day, today, holdsToday, setPeriod, show, step } = usePeriod();
  const { balance, report, transactions } = useWallet(period, day);
  const [form, setForm] = useState<{ transaction?: Transaction }>();
  const edit = useCallback((transaction: Transaction) => setForm({ transaction }), []);
  const { items, ...paging } = transactions;

  const header = (
    <Box className="gap-2.5 pb-2">
      {(isOutdated(balance) || isOutdated(report)) && (
        <Notice tone="caution" icon="cloud-off" text="These figures are from an earlier look and may be out of date." />
      )}
      <BalanceCard balance={balance} />
      <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <PeriodBar period={period} title={formatPeriod(day, period)} onStep={step} />
      <PeriodSummary period={period} report={report} />
      <Overline className="pt-3">Transactions</Overline>
    </Box>
  );

  return (
    <Screen kind="tab">
      <TabHeader title="Wallet">
        {!holdsToday && <IconButton icon="today" kind="round" label="Today" onPress={() => show(today)} />}
        <IconButton icon="add" kind="filled" label="New transaction" onPress={() => setForm({})} />
      </TabHeader>
      <FlatList
        data={items}
        renderItem={({ item }) => <TransactionCard transaction={item} onPress={edit} />}
        windowSize={5}
        {...useScrollProps()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          paging.remainder === "none" ? (
            <EmptyState
              icon="receipt-long"
              title={`No transactions ${period === "day" ? "on" : "in"} this ${period}`}
              hint="Completed appointments add their income. Record anything else with +."
            />
          ) : null
        }
        ListFooterComponent={<ListEnd noun="transactions" {...paging} />}
      />
      {form && (
        <TransactionSheet {...form} day={holdsToday ? today : day} onSaved={show} onClose={() => setForm(undefined)} />
      )}
    </Screen>
  );
}
