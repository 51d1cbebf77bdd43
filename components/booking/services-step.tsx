import { useCallback, useState } from "react";
import { ScrollView } from "react-native";

import { PackageCard } from "@/components/catalogue/package-card";
import {
  nameKey,
  searchSections,
  selectPackages,
  selectSections,
  servicesOfPackage,
} from "@/components/catalogue/sections";
import { ServiceChoice } from "@/components/catalogue/service-choice";
import { ServiceSheet } from "@/components/catalogue/service-sheet";
import { Card, Overline } from "@/components/ui/card";
import { Chips } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Bar, ScrollBody, useContentStyle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { countOf, withCount, withPackage } from "@/core/lines";
import type { Package, Service } from "@/core/records";
import { matcherFor } from "@/core/search";
import { useCache } from "@/lib/cache/store";
import type { Draft, EditDraft } from "./draft";
import { selectServicesByUse } from "./habits";
import { LineList } from "./line-list";
import { SearchBar } from "./search-bar";

const ALL = "all";
const PICKED = "picked";
const PACKAGES = "packages";

const MOST_USED_SHOWN = 5;
/** A catalogue that fits on the screen needs no shortcuts. */
const SHORT_CATALOGUE = 6;
/** More would push the most used services off the screen; the rest are under their own chip. */
const PACKAGES_SHOWN = 2;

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

interface ChoiceRowsOptions extends ServicesStepProps {
  setCount: (service: Service, count: number) => void;
  search: string;
  filter: string;
}

function useChoiceRows({ items, edit, setCount, search, filter }: ChoiceRowsOptions) {
  const services = useCache((cache) => cache.services);
  const sections = searchSections(useCache(selectSections), search).filter(
    ({ category }) => filter === ALL || filter === category.id,
  );
  const packages = useCache(selectPackages).filter((bundle) => matcherFor(search)(nameKey(bundle)));
  const byUse = useCache(selectServicesByUse);

  const listed = sections.flatMap((section) => section.services);
  const mostUsed = (listed.length > SHORT_CATALOGUE && filter === ALL ? servicesOfPackage(services, byUse) : [])
    .filter((service) => listed.includes(service))
    .slice(0, MOST_USED_SHOWN);

  const serviceRow = (service: Service) => (
    <ServiceChoice
      key={service.id}
      service={service}
      count={countOf(items, service.id)}
      quoted={items.find(({ serviceId }) => serviceId === service.id)}
      onCount={setCount}
    />
  );

  function packageRow(bundle: Package) {
    const contents = servicesOfPackage(services, bundle.serviceIds);
    const isPicked = withPackage(items, contents).length === items.length;
    const without = items.filter(({ serviceId }) => !bundle.serviceIds.includes(serviceId));
    const toggle = () => edit({ items: isPicked ? without : withPackage(items, contents) });
    return <PackageCard key={bundle.id} bundle={bundle} isPicked={isPicked} onPress={toggle} />;
  }

  const shownPackages = { [PACKAGES]: packages, [ALL]: search ? packages : packages.slice(0, PACKAGES_SHOWN) }[filter];
  const groups = [
    { key: PACKAGES, title: "Packages", rows: shownPackages?.map(packageRow) ?? [] },
    { key: "most-used", title: "Most used", rows: mostUsed.map(serviceRow) },
    ...sections.map(({ category, services: own }) => ({
      key: category.id,
      title: category.name,
      rows: own.filter((service) => !mostUsed.includes(service)).map(serviceRow),
    })),
  ];
  return groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ key, title, rows }) => [
      <Overline key={key} className="pt-1">
        {title}
      </Overline>,
      ...rows,
    ]);
}
