import type { SignInResult } from "@/core/records";
import type { SignInInput } from "@/core/schemas/account";
import { send } from "../api/http";
import { request } from "../api/request";
import { keepOnDisk, restoreFromDisk, wipeDisk } from "../cache/persistence";
import { EMPTY_CACHE, useCache } from "../cache/store";
import { useConnection } from "../connection";
import { files } from "../device/files";
import { tokenStore } from "../device/token";
import { usePreferences } from "../preferences";
import { ownerOf, useSession, type Account } from "./store";

const ACCOUNT_FILE = "account";

async function storedAccount(): Promise<Account | null> {
  const { serverUrl, userId, email } = JSON.parse((await files.read(ACCOUNT_FILE)) ?? "{}") as Partial<Account>;
  return serverUrl && userId && email ? { serverUrl, userId, email } : null;
}

/** Picks up where the app was left, without the server. */
export async function restoreSession(): Promise<void> {
  const [account, token] = await Promise.all([
    storedAccount().catch(() => null),
    tokenStore.read().catch(() => undefined),
    usePreferences.persist.rehydrate(),
  ]);
  // The secure store can outlive a reinstall, so a token counts only beside its account's file.
  if (account && token) {
    await restoreFromDisk(ownerOf(account));
    keepOnDisk(ownerOf(account));
    useSession.setState({ account, token, isRestored: true });
  } else {
    useSession.setState({ account: null, token: null, isRestored: true });
    // A secure store that fails to answer may well do so at the next start.
    if (!account || token === null) await wipeDevice();
  }
}

export async function signIn(serverUrl: string, credentials: SignInInput): Promise<void> {
  const { token, userId, isNew } = await send<SignInResult>({
    method: "POST",
    baseURL: serverUrl,
    url: "/auth/signin",
    data: credentials,
  });
  const account = { serverUrl, userId, email: credentials.email };
  await wipeDevice();
  await tokenStore.write(token);
  await files.write(ACCOUNT_FILE, JSON.stringify(account));

  const before = useSession.getState().account;
  if (!before || ownerOf(before) !== ownerOf(account)) forgetInMemory();
  useCache.setState({ needsSetup: isNew });
  keepOnDisk(ownerOf(account));
  usePreferences.setState({ serverUrl });
  useSession.setState({ account, token });
}

/** Works offline too: the device forgets the account whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  request({ method: "POST", url: "/auth/signout" }).catch(() => undefined);
  await forgetAccount();
}

export async function deleteAccount(): Promise<void> {
  await request({ method: "DELETE", url: "/account" });
  await forgetAccount();
}

async function forgetAccount(): Promise<void> {
  // At once: a refresh that met the ended token while the disk is wiped would pass for being thrown out.
  const wiping = wipeDevice();
  forgetInMemory();
  await wiping;
}

function forgetInMemory(): void {
  useSession.setState({ account: null, token: null });
  useCache.setState(EMPTY_CACHE, true);
  useConnection.setState({ isOffline: false, refreshedAt: null });
}

async function wipeDevice(): Promise<void> {
  await Promise.all([tokenStore.remove(), files.remove(ACCOUNT_FILE), wipeDisk()]);
}

/** A refused token may mean a deleted account or a lost phone, so nothing stays on the device. */
async function wipeAfterRefusal(refused: string): Promise<void> {
  const stored = await tokenStore.read().catch(() => null);
  // Another browser tab may have signed in since, and what is stored is then its own.
  if (!stored || stored === refused) await wipeDevice();
}

useSession.subscribe(({ account, token }, before) => {
  if (account && before.token && !token) void wipeAfterRefusal(before.token);
});
