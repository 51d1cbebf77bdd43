import { z } from "zod";

import { amount, instant, note, requiredText } from "./fields";

export const transactionSchema = z.object({
  type: z.enum(["income", "expense"], "Use income or expense."),
  amountMinor: amount(1),
  category: requiredText("Enter a category."),
  date: instant,
  note,
});

export type TransactionInput = z.output<typeof transactionSchema>;
