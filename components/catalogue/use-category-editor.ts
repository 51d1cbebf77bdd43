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
  /** The id for a new category that takes over its services. */
  spareId: string;
  isMoving: boolean;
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
    setEditing({ id: category?.id ?? newId(), opened: category, spareId: newId(), isMoving: false });
  }
  if (!editing) return { open };

  const { id, opened, spareId, isMoving } = editing;
  // A slow save must not close the category that is open by then.
  const close = () => setEditing((now) => (now?.id === id ? undefined : now));
  const remove = () => deleteRecord("categories", id).then(close);

  const editor = {
    category: opened,
    services,
    nameForm,
    moveForm,
    isMoving,
    close,
    remove,
    save: () => nameForm.submit((input) => saveRecord("categories", editing, input).then(close)),
    startMoving() {
      moveForm.reset({ name: "" });
      setEditing({ ...editing, spareId: newId(), isMoving: true });
    },
    stopMoving: () => setEditing({ ...editing, isMoving: false }),
    moveAndRemove: () =>
      moveForm.submit(async ({ name }) => {
        const categoryId = await ensureCategory(name, spareId);
        await Promise.all(services.map((service) => updateRecord("services", service.id, { categoryId })));
        await remove();
      }),
  };
  return { open, editor };
}

export type CategoryEditor = NonNullable<ReturnType<typeof useCategoryEditor>["editor"]>;
