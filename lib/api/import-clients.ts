import { LIMITS } from "@/core/limits";
import type { ImportResult } from "@/core/records";
import type { ClientInput } from "@/core/schemas/clients";
import { request } from "./request";
import { writing } from "./writes";

/** Sends the clients in batches and refreshes the cache once. Resolves to how many were new to the server. */
export const importClients = (clients: readonly ClientInput[], onProgress: (done: number) => void): Promise<number> =>
  writing(async () => {
    let imported = 0;
    for (let done = 0; done < clients.length; done += LIMITS.importBatch) {
      onProgress(done);
      const data = { clients: clients.slice(done, done + LIMITS.importBatch) };
      imported += (await request<ImportResult>({ method: "POST", url: "/clients/import", data })).imported;
    }
    onProgress(clients.length);
    return imported;
  });
