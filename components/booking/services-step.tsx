import { useCallback, useDeferredValue, useState } from "react";
import { ScrollView } from "react-native";

import { selectSections } from "@/components/catalogue/sections";
import { ServiceSheet } from "@/components/catalogue/service-sheet";
import { Card } from "@/components/ui/card";
import { Chips } from "@/components/ui/chips";
import { Bar, ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { withCount } from "@/core/lines";
import type { Service } from "@/core/records";
import { useCache } from "@/lib/cache/store";
import { ALL, ChoiceList, PACKAGES, PickedLines } from "./choice-list";
import type { Draft, EditDraft } from "./draft";
import { LineList } from "./line-list";
import { SearchBar } from "./search-bar";

const PICKED = "picked";

interface ServicesStepProps {
  items: Draft["items"];
  edit: EditDraft;
}

export function ServicesStep({ items, edit }: ServicesStepProps) {
  const [search, setSearch] = useState("");
  const searched = useDeferredValue(search);
  const [chosenFilter, setFilter] = useState(ALL);
  const [isAdding, setAdding] = useState(false);
  const sections = useCache(selectSections).filter(({ services }) => services.length > 0);
  const hasPackages = useCache(({ packages }) => packages.size > 0);
  const filter = search.trim() === "" ? chosenFilter : ALL;

  const setCount = useCallback(
    (service: Service, count: number) => edit((draft) => ({ items: withCount(draft.items, service, count) })),
    [edit],
  );
  const add = useCallback(() => setAdding(true), []);

  const filters = [
    { value: ALL, label: "All" },
    { value: PICKED, label: "Picked", count: items.length },
    ...(hasPackages ? [{ value: PACKAGES, label: "Packages" }] : []),
    ...sections.map(({ category }) => ({ value: category.id, label: category.name })),
  ];

  return (
    <>
      <SearchBar label="Search services" addLabel="New service" value={search} onChange={setSearch} onAdd={add} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mt-1 shrink-0 grow-0"
      >
        <Bar>
          <Chips
            label="Show"
            options={filters}
            value={filter}
            onChange={(value) => {
              setSearch("");
              setFilter(value);
            }}
          />
        </Bar>
      </ScrollView>
      {filter === PICKED ? (
        <ScrollBody>
          {items.length > 0 && (
            <Card className="py-1">
              <LineList items={items} edit={edit} />
            </Card>
          )}
          <Text variant="detail" tone="muted">
            {items.length > 0
              ? "Tap a line to change its price or duration for this booking."
              : "Nothing is picked yet."}
          </Text>
        </ScrollBody>
      ) : (
        <PickedLines value={items}>
          <ChoiceList search={searched} filter={filter} edit={edit} onCount={setCount} onAdd={add} />
        </PickedLines>
      )}
      {isAdding && (
        <ServiceSheet
          preset={{ name: search.trim(), categoryId: filter }}
          onSaved={(service) => setCount(service, 1)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
