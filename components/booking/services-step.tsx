import { useCallback, useState } from "react";
import { ScrollView } from "react-native";

import { selectSections } from "@/components/catalogue/sections";
import { ServiceSheet } from "@/components/catalogue/service-sheet";
import { Card } from "@/components/ui/card";
import { Chips } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Bar, ScrollBody, useContentStyle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { withCount } from "@/core/lines";
import type { Service } from "@/core/records";
import { useCache } from "@/lib/cache/store";
import type { Draft, EditDraft } from "./draft";
import { LineList } from "./line-list";
import { SearchBar } from "./search-bar";
import { ALL, PACKAGES, useChoiceRows } from "./use-choice-rows";

const PICKED = "picked";

interface ServicesStepProps {
  items: Draft["items"];
  edit: EditDraft;
}

export function ServicesStep({ items, edit }: ServicesStepProps) {
  const [search, setSearch] = useState("");
  const [chosenFilter, setFilter] = useState(ALL);
  const [isAdding, setAdding] = useState(false);
  const sections = useCache(selectSections).filter(({ services }) => services.length > 0);
  const hasPackages = useCache(({ packages }) => packages.size > 0);
  const filter = search.trim() === "" ? chosenFilter : ALL;

  const setCount = useCallback(
    (service: Service, count: number) => edit((draft) => ({ items: withCount(draft.items, service, count) })),
    [edit],
  );
  const rows = useChoiceRows({ items, edit, setCount, search, filter });
  const contentStyle = useContentStyle();

  const filters = [
    { value: ALL, label: "All" },
    { value: PICKED, label: "Picked", count: items.length },
    ...(hasPackages ? [{ value: PACKAGES, label: "Packages" }] : []),
    ...sections.map(({ category }) => ({ value: category.id, label: category.name })),
  ];

  return (
    <>
      <SearchBar
        label="Search services"
        addLabel="New service"
        value={search}
        onChange={setSearch}
        onAdd={() => setAdding(true)}
      />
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
        <List
          key={filter}
          rows={rows}
          contentStyle={contentStyle}
          empty={
            <EmptyState
              icon="build"
              title={sections.length > 0 ? "No service matches" : "No services yet"}
              hint="Add it here, and it joins your catalogue too."
              action={{ label: "Add a service", icon: "add", onPress: () => setAdding(true) }}
            />
          }
        />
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
