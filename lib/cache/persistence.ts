import { useConnection } from "../connection";
import { oneAtATime } from "../one-at-a-time";
import { readCache, removeCache, writeCache } from "./disk";
import { withoutOldHistory } from "./months";
import { useCache } from "./store";

/** Long enough for the screen to be drawn first, and for a burst of changes to be written once. */
const WRITE_DELAY_MS = 100;

const inTurn = oneAtATime();

let stopKeeping: (() => void) | undefined;

/** A cache that is missing, damaged or someone else's is left unread, and the next refresh fetches it all. */
export async function restoreFromDisk(owner: string): Promise<void> {
  const stored = await inTurn(() => readCache(owner)).catch(() => undefined);
  if (!stored) return;
  useCache.setState(withoutOldHistory(stored.cache, Date.now()), true);
  useConnection.setState({ refreshedAt: stored.refreshedAt });
}

/** Writes the cache after each change, until `wipeDisk`. */
export function keepOnDisk(owner: string): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write() {
    timer = undefined;
    const stored = { cache: useCache.getState(), refreshedAt: useConnection.getState().refreshedAt };
    // A full disk costs only the offline copy: the last whole one stays, and the server has the rest.
    inTurn(() => writeCache(owner, stored)).catch(() => undefined);
  }
  const writeSoon = () => void (timer ??= setTimeout(write, WRITE_DELAY_MS));

  stopKeeping?.();
  const subscriptions = [
    useCache.subscribe(writeSoon),
    useConnection.subscribe(({ refreshedAt }, before) => refreshedAt !== before.refreshedAt && writeSoon()),
  ];
  stopKeeping = () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

export function wipeDisk(): Promise<void> {
  stopKeeping?.();
  return inTurn(removeCache);
}
