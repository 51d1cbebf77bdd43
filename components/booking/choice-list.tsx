import { createContext, memo, use } from "react";

import { PackageCard } from "@/components/catalogue/package-card";
import {
  nameKey,
  searchSections,
  selectPackages,
  selectSections,
  servicesWithIds,
} from "@/components/catalogue/sections";
import { ServiceChoice } from "@/components/catalogue/service-choice";
import { Overline } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { useScrollProps } from "@/components/ui/scroll-props";
import { countOf, withPackage } from "@/core/lines";
import type { Package, Service } from "@/core/records";
import { matcherFor } from "@/core/search";
import { useCache } from "@/lib/cache/store";
import type { Draft, EditDraft } from "./draft";
import { selectServicesByUse } from "./habits";

export const ALL = "all";
export const PACKAGES = "packages";

const MOST_USED_SHOWN = 5;
/** A catalogue that fits on the screen needs no shortcuts. */
const SHORT_CATALOGUE = 6;
/** More would push the most used services off the screen; the rest are under their own chip. */
const PACKAGES_SHOWN = 2;

/** The draft's lines reach the rows past the list, so that a pick draws its own row and not the whole list. */
export const PickedLines = createContext<Draft["items"]>([]);

type SetCount = (service: Service, count: number) => void;

function ServiceRow({ service, onCount }: { service: Service; onCount: SetCount }) {
  const items = use(PickedLines);
  const quoted = items.find(({ serviceId }) => serviceId === service.id);
  return <ServiceChoice service={service} count={countOf(items, service.id)} quoted={quoted} onCount={onCount} />;
}

function PackageRow({ bundle, edit }: { bundle: Package; edit: EditDraft }) {
  const items = use(PickedLines);
  const services = useCache((cache) => cache.services);
  const withIt = withPackage(items, servicesWithIds(services, bundle.serviceIds));
  const withoutIt = items.filter(({ serviceId }) => !bundle.serviceIds.includes(serviceId));
  const isPicked = withIt.length === items.length;
  return (
    <PackageCard bundle={bundle} isPicked={isPicked} onPress={() => edit({ items: isPicked ? withoutIt : withIt })} />
  );
}

interface ChoiceListProps {
  search: string;
  /** `ALL`, `PACKAGES` or a category's id. */
  filter: string;
  edit: EditDraft;
  onCount: SetCount;
  onAdd: () => void;
}

/** What can be picked, in the order that is quickest: packages, the most used services, then the categories. */
export const ChoiceList = memo(function ChoiceList({ search, filter, edit, onCount, onAdd }: ChoiceListProps) {
  const services = useCache((cache) => cache.services);
  const catalogue = useCache(selectSections);
  const sections = searchSections(catalogue, search).filter(({ category }) => filter === ALL || filter === category.id);
  const packages = useCache(selectPackages).filter((bundle) => matcherFor(search)(nameKey(bundle)));
  const byUse = useCache(selectServicesByUse);

  const listed = sections.flatMap((section) => section.services);
  const mostUsed = (listed.length > SHORT_CATALOGUE && filter === ALL ? servicesWithIds(services, byUse) : [])
    .filter((service) => listed.includes(service))
    .slice(0, MOST_USED_SHOWN);

  const serviceRow = (service: Service) => <ServiceRow key={service.id} service={service} onCount={onCount} />;
  const packageRow = (bundle: Package) => <PackageRow key={bundle.id} bundle={bundle} edit={edit} />;

  const shownPackages = { [PACKAGES]: packages, [ALL]: search ? packages : packages.slice(0, PACKAGES_SHOWN) }[filter];
  const groups = [
    { key: PACKAGES, title: "Packages", rows: shownPackages?.map(packageRow) ?? [] },
    { key: "most-used", title: "Most used", rows: mostUsed.map(serviceRow) },
    ...sections.map(({ category, services: own }) => ({
      key: category.id,
      title: category.name,
      rows: own.filter((service) => !mostUsed.includes(service)).map(serviceRow),
    })),
  ].filter(({ rows }) => rows.length > 0);

  return (
    <List
      key={filter}
      {...useScrollProps()}
      rows={groups.flatMap(({ key, title, rows }) => [
        <Overline key={key} className="pt-1">
          {title}
        </Overline>,
        ...rows,
      ])}
      empty={
        <EmptyState
          icon="build"
          title={catalogue.some((section) => section.services.length > 0) ? "No service matches" : "No services yet"}
          hint="Add it here, and it joins your catalogue too."
          action={{ label: "Add a service", icon: "add", onPress: onAdd }}
        />
      }
    />
  );
});
