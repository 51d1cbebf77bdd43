import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { MoneyField } from "@/components/ui/money-field";
import { FormSheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { Service } from "@/core/records";
import { categorySchema, serviceSchema } from "@/core/schemas/catalogue";
import { useFormats } from "@/hooks/use-business";
import { useForm } from "@/hooks/use-form";
import { saveRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { newId } from "@/lib/ids";
import { showToast } from "@/lib/toast";
import { CategoryField, ensureCategory } from "./category-field";
import { DeleteServiceButton } from "./delete-service-button";
import { DurationField } from "./duration-field";
import { pricedSchema, pricedValues } from "./priced-form";

const targetFor = (opened?: Service) => ({ id: opened?.id ?? newId(), opened, newCategoryId: newId() });

interface ServiceSheetProps {
  /** The service to edit, or to restore if it is inactive. */
  service?: Service;
  /** What a new service starts with. */
  preset?: { name?: string; categoryId?: string };
  onSaved?: (service: Service) => void;
  onClose: () => void;
}

export function ServiceSheet({ service, preset, onSaved, onClose }: ServiceSheetProps) {
  const { money } = useFormats();
  const categories = useCache((cache) => cache.categories);
  const [target, setTarget] = useState(() => targetFor(service));
  const { opened } = target;

  const schema = pricedSchema(money).extend({ name: serviceSchema.shape.name, category: categorySchema.shape.name });
  const form = useForm(schema, {
    name: service?.name ?? preset?.name ?? "",
    category: categories.get(service?.categoryId ?? preset?.categoryId ?? "")?.name ?? "",
    ...pricedValues(money, service),
  });

  const save = (next: (saved: Service) => void) =>
    form.submit(async ({ category, ...fields }) => {
      const categoryId = await ensureCategory(category, target.newCategoryId);
      const saved = await saveRecord("services", target, { ...fields, categoryId, active: true });
      onSaved?.(saved);
      next(saved);
    });

  function startAnother(saved: Service) {
    showToast(`${saved.name} is added`);
    setTarget(targetFor());
    form.reset({ name: "", category: form.values.category, ...pricedValues(money, undefined) });
    form.focus("name");
  }

  function duplicate() {
    setTarget(targetFor());
    form.set({ name: `${form.values.name} copy` });
    form.focus("name");
  }

  const isRestoring = opened?.active === false;
  return (
    <FormSheet
      title={opened ? `${isRestoring ? "Restore" : "Edit"} service` : "New service"}
      form={form}
      saveLabel={isRestoring ? "Restore" : "Save"}
      onSave={() => save(onClose)}
      onClose={onClose}
      secondAction={
        !opened && <Button label="Save and add another" kind="outline" onPress={() => save(startAnother)} />
      }
    >
      <Box className="flex-row flex-wrap gap-x-2.5 gap-y-3.5">
        <TextField
          label="Name"
          placeholder="Such as Oil change"
          autoFocus={!service}
          enterKeyHint="next"
          className="min-w-[10rem] flex-[2]"
          onSubmitEditing={() => form.focus("priceMinor")}
          {...form.field("name")}
        />
        <MoneyField label="Price" className="min-w-[7rem] flex-1" {...form.field("priceMinor")} />
      </Box>
      <DurationField {...form.field("durationMin")} />
      <CategoryField {...form.field("category")} />
      {opened?.active && (
        <Box className="flex-row flex-wrap gap-2">
          <Button label="Duplicate" kind="neutral" icon="content-copy" compact onPress={duplicate} />
          <DeleteServiceButton service={opened} onDeleted={onClose} />
        </Box>
      )}
    </FormSheet>
  );
}
