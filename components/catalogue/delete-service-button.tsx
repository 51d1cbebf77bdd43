import { DeleteButton } from "@/components/ui/delete-button";
import { packagesWithout } from "@/core/packages";
import type { Package, Service } from "@/core/records";
import { deleteRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { showToast } from "@/lib/toast";
import { selectPackages } from "./sections";

const namesOf = (packages: Package[]) => packages.map(({ name }) => `“${name}”`).join(", ");

export function DeleteServiceButton({ service: { id, name }, onDeleted }: { service: Service; onDeleted: () => void }) {
  const { shrunk, emptied } = packagesWithout(useCache(selectPackages), id);
  const effects = [
    "If an appointment has it, it is only deactivated: history stays as it is, and you can restore it.",
    shrunk.length > 0 && `It leaves ${namesOf(shrunk)}.`,
    emptied.length > 0 && `Left empty, and deleted too: ${namesOf(emptied)}.`,
  ];

  async function remove() {
    await deleteRecord("services", id);
    showToast(`${name} is ${useCache.getState().services.has(id) ? "deactivated" : "deleted"}`);
    onDeleted();
  }

  return (
    <DeleteButton
      title={`Delete ${name}?`}
      message={effects.filter(Boolean).join("\n\n")}
      icon="delete-outline"
      compact
      onDelete={remove}
    />
  );
}
