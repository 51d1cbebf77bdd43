import type { Package } from "./records";

/** What deleting or deactivating a service does to the packages: it leaves them, and one left empty goes. */
export function packagesWithout<Kept extends Pick<Package, "serviceIds">>(
  packages: readonly Kept[],
  serviceId: string,
) {
  const touched = packages.filter(({ serviceIds }) => serviceIds.includes(serviceId));
  const isEmptied = ({ serviceIds }: Kept) => serviceIds.every((id) => id === serviceId);
  return { shrunk: touched.filter((bundle) => !isEmptied(bundle)), emptied: touched.filter(isEmptied) };
}
