import { at, MONDAY, network, newShop, PASSWORD, SERVER_URL } from "@/testing/phone";
import { useConnection } from "../connection";
import { signIn, signOut } from "../session/actions";
import { useSession } from "../session/store";
import { useCache } from "./store";
import { loadAppointment, refresh } from "./sync";

const signInTo = ({ email }) => signIn(SERVER_URL, { email, password: PASSWORD });

async function signedInShop() {
  const shop = await newShop();
  const [ana, oil] = await Promise.all([shop.addClient("Ana Díaz"), shop.addService("Oil change", 4000, 60)]);
  const job = await shop.book(ana, [oil], at(MONDAY, "09:00"));
  await signInTo(shop);
  return { shop, job };
}

/** Starts a call and keeps the server's answer from it until `release`, which may put another in its place. */
function withAnswerHeld(call) {
  const { intercept } = network;
  return new Promise((onHeld) => {
    network.intercept = async (_request, deliver) => {
      network.intercept = intercept;
      const answer = await deliver();
      return new Promise((resolve) => onHeld({ ended, release: (instead = answer) => resolve(instead) }));
    };
    const ended = call();
  });
}

test("a refresh that finds nothing new leaves the cache the same object", async () => {
  await signedInShop();
  await refresh();
  const before = useCache.getState();
  await refresh();
  expect(useCache.getState()).toBe(before);
});

test.each([
  ["the feed", () => refresh()],
  ["one appointment", (job) => loadAppointment(job.id)],
])("a late answer about %s does not bring back what was deleted", async (_, load) => {
  const { shop, job } = await signedInShop();
  const late = await withAnswerHeld(() => load(job));
  await shop.call("DELETE", `/appointments/${job.id}`);

  const newer = refresh();
  // Time for the newer call to overtake, if anything let it.
  await Promise.race([newer, new Promise((resolve) => setTimeout(resolve, 300))]);
  late.release();
  await Promise.all([late.ended, newer]);
  expect(useCache.getState().appointments.size).toBe(0);
});

test.each([
  ["data", undefined],
  ["refused token", { status: 401, text: '{"error":{"code":"unauthorized"}}' }],
  ["missing set-up", { status: 409, text: '{"error":{"code":"setup_required"}}' }],
  ["lost connection", { status: 502, text: "Bad Gateway" }],
])("the last account's %s does not reach the next one", async (_, answer) => {
  await signedInShop();
  const late = await withAnswerHeld(refresh);
  await signOut();
  await signInTo(await newShop());

  late.release(answer);
  await late.ended;
  expect(useCache.getState()).toMatchObject({ clients: new Map(), needsSetup: false });
  expect(useConnection.getState().isOffline).toBe(false);
  expect(useSession.getState().token).not.toBeNull();
});
