import { Button } from "@/components/ui/button";
import { DeleteButton } from "@/components/ui/delete-button";
import { FormSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { Category } from "@/core/records";
import { counted } from "@/core/text";
import { CategoryField } from "./category-field";
import type { CategoryEditor } from "./use-category-editor";

export function CategorySheet({ editor }: { editor: CategoryEditor }) {
  const { category, services, form, save, move } = editor;

  const deleteButton = ({ name }: Category) =>
    services.length > 0 ? (
      <Button label="Delete" kind="danger" onPress={editor.startMoving} />
    ) : (
      <DeleteButton title={`Delete ${name}?`} onDelete={editor.remove} />
    );

  return (
    <FormSheet
      title={category ? "Edit category" : "New category"}
      form={form}
      onSave={save}
      onClose={editor.close}
      secondAction={category && deleteButton(category)}
    >
      <TextField label="Name" autoFocus={!category} onSubmitEditing={save} {...form.field("name")} />
      {category && move && (
        <FormSheet
          title={`Delete ${category.name}?`}
          form={move.form}
          saveLabel="Move and delete"
          onSave={move.save}
          onClose={move.close}
        >
          <Text tone="muted">
            It holds {counted(services.length, "service")}, which must move to another category first.
          </Text>
          <CategoryField label="Move to" except={category} {...move.form.field("name")} />
        </FormSheet>
      )}
    </FormSheet>
  );
}
