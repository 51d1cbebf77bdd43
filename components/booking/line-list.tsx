import { useState } from "react";

import { DurationField } from "@/components/catalogue/duration-field";
import { pricedSchema, pricedValues } from "@/components/catalogue/priced-form";
import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { MoneyField } from "@/components/ui/money-field";
import { FormSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDuration } from "@/core/durations";
import { alikeLines, type DraftLine } from "@/core/lines";
import { servicesSummary } from "@/core/names";
import { sumOf } from "@/core/totals";
import { useFormats } from "@/hooks/use-business";
import { useForm } from "@/hooks/use-form";
import type { Draft, EditDraft } from "./draft";

type AlikeLines = [DraftLine, ...DraftLine[]];

interface LineListProps {
  items: Draft["items"];
  /** Left out where the lines are locked. */
  edit?: EditDraft;
}

/** A booking's lines. Tapping one changes its figures for this booking alone. */
export function LineList({ items, edit }: LineListProps) {
  const { money } = useFormats();
  const [adjusted, setAdjusted] = useState<AlikeLines>();
  return (
    <Box>
      {alikeLines(items).map((lines, index) => {
        const { priceMinor, durationMin } = sumOf(lines);
        const row = "min-h-11 flex-row items-center gap-2 py-1";
        const content = (
          <>
            <Text className="flex-1">
              <Text variant="strong">{servicesSummary(lines)}</Text>
              <Text variant="detail" tone="muted">{`  ${formatDuration(durationMin).replaceAll(" ", "\u00a0")}`}</Text>
            </Text>
            <Text figures>{money.format(priceMinor)}</Text>
          </>
        );
        return edit ? (
          <Touchable key={index} className={row} onPress={() => setAdjusted(lines)}>
            {content}
            <Icon name="edit" size={16} tone="muted" />
          </Touchable>
        ) : (
          <Box key={index} className={row}>
            {content}
          </Box>
        );
      })}
      {edit && adjusted && <LineSheet lines={adjusted} edit={edit} onClose={() => setAdjusted(undefined)} />}
    </Box>
  );
}

function LineSheet({ lines, edit, onClose }: { lines: AlikeLines; edit: EditDraft; onClose: () => void }) {
  const { money } = useFormats();
  const form = useForm(pricedSchema(money), pricedValues(money, lines[0]));

  // By their figures, since another device's save may have replaced the very objects while the sheet was open.
  function change(replace: (line: DraftLine) => DraftLine[]) {
    edit(({ items }) => ({
      items: items.flatMap((line) => (alikeLines([line, lines[0]]).length === 1 ? replace(line) : line)),
    }));
    onClose();
  }
  const apply = () => form.submit(async (figures) => change((line) => [{ ...line, ...figures }]));

  return (
    <FormSheet
      title={servicesSummary(lines)}
      form={form}
      saveLabel="Apply"
      onSave={apply}
      onClose={onClose}
      secondAction={<Button label="Remove" kind="danger" onPress={() => change(() => [])} />}
    >
      <Text tone="muted">
        {lines.length > 1 ? "For each of them, in" : "For"} this booking alone. The catalogue stays as it is.
      </Text>
      <MoneyField label="Price" onSubmitEditing={apply} {...form.field("priceMinor")} />
      <DurationField onSubmitEditing={apply} {...form.field("durationMin")} />
    </FormSheet>
  );
}
