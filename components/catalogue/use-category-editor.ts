import { useState } from "react";
import { z } from "zod";

import type { Category } from "@/core/records";
import { categorySchema } from "@/core/schemas/catalogue";
import { useForm } from "@/hooks/use-form";
import { deleteRecord, saveRecord, updateRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { newId } from "@/lib/ids";
import { categoryNamed, ensureCategory } from "./category-field";
import { selectSections } from "./sections";

const categoryName = categorySchema.shape.name;

interface Editing {
  id: string;
  opened: Category | undefined;
  /** Set while its services are being moved: the id for their category, should it be a new one. */
  spareId?: string;
}

/** The state of a category's two sheets. It lives outside the sheet beneath them, which drops its content when hidden. */
export function useCategoryEditor() {
  const [editing, setEditing] = useState<Editing>();
  const services = useCache(selectSections).find(({ category }) => category.id === editing?.id)?.services ?? [];

  const isFree = (name: string) => (categoryNamed(name)?.id ?? editing?.id) === editing?.id;
  const isAnother = (name: string) => categoryNamed(name)?.id !== editing?.id;
  const nameForm = useForm(
    z.object({ name: categoryName.refine(isFree, "There is already a category with this name.") }),
    { name: "" },
  );
  const moveForm = useForm(z.object({ name: categoryName.refine(isAnother, "Choose another category.") }), {
    name: "",
  });

  function open(category?: Category) {
    nameForm.reset({ name: category?.name ?? "" });
    setEditing({ id: category?.id ?? newId(), opened: category });
  }
  if (!editing) return { open };

  const { id, opened, spareId } = editing;
  // A slow save must not close the category that is open by then.
  const close = () => setEditing((now) => (now?.id === id ? undefined : now));
  const remove = () => deleteRecord("categories", id).then(close);

  const moveTo = (newCategoryId: string) => ({
    form: moveForm,
    close: () => setEditing({ id, opened }),
    save: () =>
      moveForm.submit(async ({ name }) => {
        const categoryId = await ensureCategory(name, newCategoryId);
        await Promise.all(services.map((service) => updateRecord("services", service.id, { categoryId })));
        await remove();
      }),
  });

  const editor = {
    category: opened,
    services,
    form: nameForm,
    close,
    remove,
    save: () => nameForm.submit((input) => saveRecord("categories", editing, input).then(close)),
    startMoving() {
      moveForm.reset({ name: "" });
      setEditing({ id, opened, spareId: newId() });
    },
    move: spareId === undefined ? undefined : moveTo(spareId),
  };
  return { open, editor };
}

export type CategoryEditor = NonNullable<ReturnType<typeof useCategoryEditor>["editor"]>;
