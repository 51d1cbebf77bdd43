import { useState } from "react";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { DeleteButton } from "@/components/ui/delete-button";
import { FormSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { Category, Service } from "@/core/records";
import { categorySchema } from "@/core/schemas/catalogue";
import { counted } from "@/core/text";
import { useForm, useTarget } from "@/hooks/use-form";
import { deleteRecord, saveRecord, updateRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { newId } from "@/lib/ids";
import { CategoryField, categoryNamed, ensureCategory } from "./category-field";
import { selectSections } from "./sections";

const categoryName = categorySchema.shape.name;

export function CategorySheet({ category, onClose }: { category?: Category; onClose: () => void }) {
  const target = useTarget(category);
  const services = useCache(selectSections).find((section) => section.category.id === target.id)?.services ?? [];
  const [isMoving, setMoving] = useState(false);

  const isFree = (name: string) => (categoryNamed(name)?.id ?? target.id) === target.id;
  const schema = z.object({ name: categoryName.refine(isFree, "There is already a category with this name.") });
  const form = useForm(schema, { name: category?.name ?? "" });
  const save = () => form.submit((input) => saveRecord("categories", target, input).then(onClose));

  const deleteButton = ({ id, name }: Category) =>
    services.length > 0 ? (
      <Button label="Delete" kind="danger" onPress={() => setMoving(true)} />
    ) : (
      <DeleteButton title={`Delete ${name}?`} onDelete={() => deleteRecord("categories", id).then(onClose)} />
    );

  return (
    <FormSheet
      title={category ? "Edit category" : "New category"}
      form={form}
      onSave={save}
      onClose={onClose}
      secondAction={category && deleteButton(category)}
    >
      <TextField label="Name" autoFocus={!category} onSubmitEditing={save} {...form.field("name")} />
      {category && isMoving && (
        <MoveAndDeleteSheet
          category={category}
          services={services}
          onDeleted={onClose}
          onClose={() => setMoving(false)}
        />
      )}
    </FormSheet>
  );
}

interface MoveAndDeleteSheetProps {
  category: Category;
  services: Service[];
  onDeleted: () => void;
  onClose: () => void;
}

function MoveAndDeleteSheet({ category, services, onDeleted, onClose }: MoveAndDeleteSheetProps) {
  const [newCategoryId] = useState(newId);
  const isAnother = (name: string) => categoryNamed(name)?.id !== category.id;
  const form = useForm(z.object({ name: categoryName.refine(isAnother, "Choose another category.") }), { name: "" });

  const save = () =>
    form.submit(async ({ name }) => {
      const categoryId = await ensureCategory(name, newCategoryId);
      await Promise.all(services.map(({ id }) => updateRecord("services", id, { categoryId })));
      await deleteRecord("categories", category.id);
      onDeleted();
    });

  return (
    <FormSheet
      title={`Delete ${category.name}?`}
      form={form}
      saveLabel="Move and delete"
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">
        It holds {counted(services.length, "service")}, which must move to another category first.
      </Text>
      <CategoryField label="Move to" except={category} {...form.field("name")} />
    </FormSheet>
  );
}
