import { confirm } from "@/components/ui/dialog";
import { packagesWithout } from "@/core/packages";
import type { Package, Service } from "@/core/records";
import { deleteRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { showToast } from "@/lib/toast";

const namesOf = (packages: Package[]) => packages.map(({ name }) => `“${name}”`).join(", ");

/** Asks, deletes, and resolves to whether it did. */
export async function deleteService(service: Service): Promise<boolean> {
  const { shrunk, emptied } = packagesWithout([...useCache.getState().packages.values()], service.id);
  const message = [
    "If an appointment has it, it is only deactivated: history stays as it is, and you can restore it.",
    shrunk.length > 0 && `It leaves ${namesOf(shrunk)}.`,
    emptied.length > 0 && `Left empty, and deleted too: ${namesOf(emptied)}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
  if (!(await confirm({ title: `Delete ${service.name}?`, message, action: "Delete", destructive: true })))
    return false;

  await deleteRecord("services", service.id);
  return true;
}

export const announceDeletion = ({ id, name }: Service): void =>
  showToast(`${name} is ${useCache.getState().services.has(id) ? "deactivated" : "deleted"}`);
