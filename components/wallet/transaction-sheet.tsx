import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/button";
import { DeleteButton } from "@/components/ui/delete-button";
import { confirmDiscard } from "@/components/ui/dialog";
import { MomentField } from "@/components/ui/moment-field";
import { MoneyField } from "@/components/ui/money-field";
import { Notice } from "@/components/ui/notice";
import { Segmented } from "@/components/ui/segmented";
import { FormSheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { Day } from "@/core/dates";
import type { Money } from "@/core/money";
import type { Transaction } from "@/core/records";
import { day as daySchema } from "@/core/schemas/fields";
import { transactionSchema } from "@/core/schemas/transactions";
import { typed } from "@/core/schemas/typed";
import { dayAt, movedToDay } from "@/core/zones";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { useForm, useTarget } from "@/hooks/use-form";
import { deleteRecord, saveRecord } from "@/lib/api/writes";
import { FLOW_TYPES, FLOWS } from "./flows";

const TYPES = FLOW_TYPES.map((value) => ({ value, label: FLOWS[value].name }));

const formSchema = (money: Money) =>
  transactionSchema.extend({
    amountMinor: typed(money.read).pipe(transactionSchema.shape.amountMinor),
    date: daySchema,
  });

interface TransactionSheetProps {
  transaction?: Transaction;
  /** The date that a new one starts with. */
  day: Day;
  /** With the day that it now stands on. */
  onSaved: (day: Day) => void;
  onClose: () => void;
}

export function TransactionSheet({ transaction, day, onSaved, onClose }: TransactionSheetProps) {
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const { money } = useFormats();
  const target = useTarget(transaction);
  const form = useForm(formSchema(money), {
    type: transaction?.type ?? "expense",
    amountMinor: transaction ? money.editable(transaction.amountMinor) : "",
    category: transaction?.category ?? "",
    date: transaction ? dayAt(Date.parse(transaction.date), timeZone) : day,
    note: transaction?.note ?? "",
  });

  const save = () =>
    form.submit(async (fields) => {
      const instant = movedToDay(transaction ? Date.parse(transaction.date) : Date.now(), fields.date, timeZone);
      await saveRecord("transactions", target, { ...fields, date: new Date(instant).toISOString() });
      onClose();
      onSaved(fields.date);
    });

  async function openAppointment(id: string) {
    if (form.isDirty && !(await confirmDiscard())) return;
    onClose();
    navigation.navigate("Appointment", { id });
  }

  const appointmentId = transaction?.appointmentId;
  return (
    <FormSheet
      title={transaction ? "Edit transaction" : "New transaction"}
      form={form}
      onSave={save}
      onClose={onClose}
      secondAction={
        transaction &&
        !appointmentId && (
          <DeleteButton
            title={`Delete this ${transaction.type}?`}
            message={`The balance ${transaction.type === "income" ? "falls" : "rises"} by ${money.format(transaction.amountMinor)}.`}
            onDelete={() => deleteRecord("transactions", transaction.id).then(onClose)}
          />
        )
      }
    >
      {appointmentId ? (
        <Notice
          icon="lock"
          title={`${money.format(transaction.amountMinor)} from an appointment`}
          text="Only the date and note can change here. Undoing the completion removes this income."
        >
          <Button label="Open the appointment" kind="neutral" compact onPress={() => openAppointment(appointmentId)} />
        </Notice>
      ) : (
        <>
          <Segmented label="Type" options={TYPES} value={form.values.type} onChange={(type) => form.set({ type })} />
          <MoneyField label="Amount" autoFocus={!transaction} {...form.field("amountMinor")} />
          <TextField label="Category" placeholder="Parts, rent, tools…" {...form.field("category")} />
        </>
      )}
      <MomentField
        label="Date"
        mode="date"
        value={form.values.date}
        error={form.errors.date}
        onChange={(date) => form.set({ date })}
      />
      <TextField label="Note" multiline {...form.field("note")} />
    </FormSheet>
  );
}
