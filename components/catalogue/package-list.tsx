import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { useScrollProps } from "@/components/ui/scroll-props";
import type { Package } from "@/core/records";
import { matcherFor } from "@/core/search";
import { useCache } from "@/lib/cache/store";
import { PackageCard } from "./package-card";
import { nameKey, selectPackages } from "./sections";

interface PackageListProps {
  search: string;
  /** With no package, for a new one. */
  onEdit: (bundle?: Package) => void;
}

export function PackageList({ search, onEdit }: PackageListProps) {
  const packages = useCache(selectPackages);
  const matches = matcherFor(search);
  return (
    <List
      rows={packages
        .filter((bundle) => matches(nameKey(bundle)))
        .map((bundle) => (
          <PackageCard key={bundle.id} bundle={bundle} onPress={() => onEdit(bundle)} />
        ))}
      {...useScrollProps()}
      empty={
        <EmptyState
          icon="inventory-2"
          title={packages.length > 0 ? "No package matches" : "No packages yet"}
          hint="A package adds several services to a booking in one tap."
          action={{ label: "Add a package", icon: "add", onPress: () => onEdit() }}
        />
      }
    />
  );
}
