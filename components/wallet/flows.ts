import type { Money } from "@/core/money";

/** How money coming in and money going out read and look, everywhere in the wallet. */
export const FLOWS = {
  income: { name: "Income", sign: 1, tone: "good", icon: "south-west", sum: "incomeMinor" },
  expense: { name: "Expense", sign: -1, tone: "bad", icon: "north-east", sum: "expenseMinor" },
} as const;

export const FLOW_TYPES = ["income", "expense"] as const;

/** "+€60.00", "-€25.00", "€0.00" */
export const signed = (money: Money, minor: number): string => (minor > 0 ? "+" : "") + money.format(minor);
