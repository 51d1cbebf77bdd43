import { groupBy } from "@/core/lists";
import type { Category, Package, Service } from "@/core/records";
import { matcherFor, searchKey } from "@/core/search";
import { sortedByName } from "@/lib/cache/derived";
import type { ById, Cache } from "@/lib/cache/store";
import { memoEach, memoLast } from "@/lib/memo";

export interface CatalogueSection {
  category: Category;
  /** The active ones, by name. */
  services: Service[];
}

const sectionsOf = memoLast((categories: ById<Category>, services: ById<Service>): CatalogueSection[] => {
  const active = sortedByName(services.values()).filter((service) => service.active);
  const byCategory = groupBy(active, ({ categoryId }) => categoryId);
  return sortedByName(categories.values())
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map((category) => ({ category, services: byCategory.get(category.id) ?? [] }));
});

/** The catalogue in the owner's order. */
export const selectSections = (cache: Cache): CatalogueSection[] => sectionsOf(cache.categories, cache.services);

const packagesInOrder = memoEach((packages: ById<Package>) => sortedByName(packages.values()));

export const selectPackages = (cache: Cache): Package[] => packagesInOrder(cache.packages);

export const nameKey = memoEach(({ name }: { name: string }) => searchKey(name));

/** The services whose own name or category's name matches. A search leaves out the categories that have none. */
export function searchSections(sections: CatalogueSection[], search: string): CatalogueSection[] {
  if (search.trim() === "") return sections;
  const matches = matcherFor(search);
  return sections
    .map(({ category, services }) => ({
      category,
      services: services.filter((service) => matches(nameKey(category)) || matches(nameKey(service))),
    }))
    .filter(({ services }) => services.length > 0);
}

export const servicesWithIds = (services: ById<Service>, serviceIds: readonly string[]): Service[] =>
  serviceIds.flatMap((id) => services.get(id) ?? []);
