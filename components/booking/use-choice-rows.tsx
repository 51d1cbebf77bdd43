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

interface ChoiceRowsOptions {
  items: Draft["items"];
  edit: EditDraft;
  setCount: (service: Service, count: number) => void;
  search: string;
  /** `ALL`, `PACKAGES` or a category's id. */
  filter: string;
}

/** What can be picked, in the order that is quickest: packages, the most used services, then the categories. */
export function useChoiceRows({ items, edit, setCount, search, filter }: ChoiceRowsOptions) {
  const services = useCache((cache) => cache.services);
  const sections = searchSections(useCache(selectSections), search).filter(
    ({ category }) => filter === ALL || filter === category.id,
  );
  const packages = useCache(selectPackages).filter((bundle) => matcherFor(search)(nameKey(bundle)));
  const byUse = useCache(selectServicesByUse);

  const listed = sections.flatMap((section) => section.services);
  const mostUsed = (listed.length > SHORT_CATALOGUE && filter === ALL ? servicesWithIds(services, byUse) : [])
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
    const contents = servicesWithIds(services, bundle.serviceIds);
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
