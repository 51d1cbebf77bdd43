import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { counted } from "@/core/text";
import { useAction } from "@/hooks/use-action";
import { updateRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { CategorySheet } from "./category-sheet";
import { selectSections } from "./sections";
import { useCategoryEditor } from "./use-category-editor";

export function CategoriesSheet({ onClose }: { onClose: () => void }) {
  const sections = useCache(selectSections);
  const { open, editor } = useCategoryEditor();
  const { run } = useAction();

  async function move(from: number, to: number) {
    const order = sections.map(({ category }) => category);
    order.splice(to, 0, ...order.splice(from, 1));
    const moved = order.flatMap(({ id, sortOrder }, place) => (sortOrder === place ? [] : { id, place }));
    await Promise.all(moved.map(({ id, place }) => updateRecord("categories", id, { sortOrder: place })));
  }

  return (
    <Sheet
      title="Categories"
      onClose={onClose}
      footer={<Button label="New category" icon="add" onPress={() => open()} />}
    >
      <Text tone="muted">
        {sections.length > 0
          ? "Tap one to rename or delete it. Services are listed in this order."
          : "Categories group your services, such as Brakes or Tyres."}
      </Text>
      <Box>
        {sections.map(({ category, services }, place) => (
          <Box key={category.id} className="flex-row items-center border-t border-line py-1">
            <Touchable
              aria-label={`Edit ${category.name}, ${counted(services.length, "service")}`}
              className="flex-1 flex-row items-center gap-2"
              onPress={() => open(category)}
            >
              <Text variant="row" className="shrink">
                {category.name}
              </Text>
              <Badge label={services.length} />
            </Touchable>
            <IconButton
              icon="arrow-upward"
              kind="round"
              label={`Move ${category.name} up`}
              disabled={place === 0}
              onPress={() => run(() => move(place, place - 1))}
            />
            <IconButton
              icon="arrow-downward"
              kind="round"
              label={`Move ${category.name} down`}
              disabled={place === sections.length - 1}
              onPress={() => run(() => move(place, place + 1))}
            />
          </Box>
        ))}
      </Box>
      {editor && <CategorySheet editor={editor} />}
    </Sheet>
  );
}
