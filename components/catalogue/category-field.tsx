import { ScrollView } from "react-native";

import { Chips } from "@/components/ui/chips";
import { Box } from "@/components/ui/elements";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import type { Category } from "@/core/records";
import { createRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { selectSections } from "./sections";

// Not the search's folding, under which "A/C" and "AC", or any two emoji, would be one category.
const comparable = (name: string) => name.normalize().trim().replace(/\s+/g, " ").toLowerCase();

export const categoryNamed = (name: string): Category | undefined =>
  [...useCache.getState().categories.values()].find((category) => comparable(category.name) === comparable(name));

/** The id of the category with this name, which is made under `idIfNew` if there is none. */
export async function ensureCategory(name: string, idIfNew: string): Promise<string> {
  return (categoryNamed(name) ?? (await createRecord("categories", idIfNew, { name }))).id;
}

interface CategoryFieldProps extends Omit<TextFieldProps, "label"> {
  label?: string;
  value: string;
  onChangeText: (name: string) => void;
  /** A category that is not offered. */
  except?: Category;
}

/** A category by name: one of the chips, or a new one typed in. */
export function CategoryField({ label = "Category", except, ...field }: CategoryFieldProps) {
  const categories = useCache(selectSections)
    .map(({ category }) => category)
    .filter(({ id }) => id !== except?.id);
  const chosen = categoryNamed(field.value);
  return (
    <Box className="gap-1">
      <TextField
        label={label}
        placeholder={categories.length > 0 ? "Pick one, or type a new one" : "Such as Brakes or Tyres"}
        hint={field.value.trim() !== "" && !chosen ? "A new category" : undefined}
        selectTextOnFocus
        {...field}
      />
      {categories.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Chips
            label="Categories"
            options={categories.map(({ name, id }) => ({ value: id, label: name }))}
            value={chosen?.id}
            onChange={(id) => field.onChangeText(categories.find((category) => category.id === id)?.name ?? "")}
          />
        </ScrollView>
      )}
    </Box>
  );
}
