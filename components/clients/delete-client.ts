import { confirm } from "@/components/ui/dialog";
import { goesWithClient } from "@/core/client-history";
import { DELETED_CLIENT } from "@/core/names";
import type { Client } from "@/core/records";
import { counted } from "@/core/text";
import { deleteRecord } from "@/lib/api/writes";
import { vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

const WHAT_STAYS = `Any other appointments stay as “${DELETED_CLIENT}”, and overdue ones are cancelled. Income stays in the wallet.`;

function whatGoesWith(clientId: string): string {
  const { appointments, vehicles } = useCache.getState();
  const now = Date.now();
  const vehicleCount = vehiclesOf(vehicles, clientId).length;
  const jobs = [...appointments.values()].filter((job) => job.clientId === clientId && goesWithClient(job, now));
  const losses = [
    vehicleCount > 0 && counted(vehicleCount, "vehicle"),
    jobs.length > 0 && counted(jobs.length, "future appointment"),
  ].filter(Boolean);
  return losses.length > 0 ? `This also removes ${losses.join(" and ")}.` : "This can't be undone.";
}

/** Says what goes and what stays, and resolves to whether the client was then deleted. */
export async function deleteClient({ id, name }: Client): Promise<boolean> {
  const message = `${whatGoesWith(id)} ${WHAT_STAYS}`;
  if (!(await confirm({ title: `Delete ${name}?`, message, action: "Delete", destructive: true }))) return false;
  await deleteRecord("clients", id);
  return true;
}
