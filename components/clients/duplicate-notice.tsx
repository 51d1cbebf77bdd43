import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { identityOf, sharedDetail, type Person } from "@/core/duplicates";
import type { Client } from "@/core/records";
import { useCache, type Cache } from "@/lib/cache/store";
import { memoEach } from "@/lib/memo";

const storedIdentity = memoEach(identityOf);

function likelyDuplicate({ clients, vehicles }: Pick<Cache, "clients" | "vehicles">, typed: Person, ownId: string) {
  const identity = identityOf(typed);
  for (const record of [...vehicles.values(), ...clients.values()]) {
    const detail = sharedDetail(identity, storedIdentity(record));
    const client = detail && clients.get("clientId" in record ? record.clientId : record.id);
    if (client && client.id !== ownId) return { client, detail };
  }
  return undefined;
}

interface DuplicateNoticeProps {
  typed: Person;
  /** The id that the typed client is being saved under. */
  ownId: string;
  onUse: (client: Client) => void;
}

export function DuplicateNotice({ typed, ownId, onUse }: DuplicateNoticeProps) {
  const clients = useCache((cache) => cache.clients);
  const vehicles = useCache((cache) => cache.vehicles);
  const duplicate = likelyDuplicate({ clients, vehicles }, typed, ownId);
  if (!duplicate) return null;
  const { client, detail } = duplicate;
  return (
    <Notice tone="caution" icon="people" title="Already a client?" text={`${client.name} has the same ${detail}.`}>
      <Button label={`Use ${client.name}`} kind="neutral" compact onPress={() => onUse(client)} />
    </Notice>
  );
}
