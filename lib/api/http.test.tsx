import { at, MONDAY, network, SERVER_URL, setClock } from "@/testing/phone";
import { send } from "./http";

test.each([
  ["07:00", "unreachable"],
  ["07:01", "timeout"],
])("a call made at 07:00 that ends in a network error at %s fails as %s", async (clock, code) => {
  network.intercept = async () => {
    setClock(at(MONDAY, clock));
    throw new Error("The system gave up.");
  };
  await expect(send({ baseURL: SERVER_URL, url: "/health" })).rejects.toMatchObject({ code });
});
