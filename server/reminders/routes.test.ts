import { expect, test } from "vitest";

import { aServer } from "../testing/fixtures";
import { MAIL_ON } from "../testing/test-server";
import { at } from "../testing/times";

async function aMailedLink(business?) {
  const server = await aServer({ env: MAIL_ON });
  const garage = await server.newGarage(business);
  await garage.book(at("12:00", 1));
  await server.runReminders();
  return {
    garage,
    visitor: server.anonymous,
    link: server.sent[0].unsubscribeUrl.replace(MAIL_ON.PUBLIC_URL, ""),
    isOptedOut: async () => (await garage.get(`/clients/${garage.client.id}`)).emailOptOut,
  };
}

test("the link opts out, and its page's button subscribes again", async () => {
  const { garage, visitor, link, isOptedOut } = await aMailedLink();
  const { cursor } = await garage.get("/changes");

  const page = await visitor.get(link);
  expect(page).toContain("Resubscribe");
  expect((await garage.get(`/changes?since=${cursor}`)).changed.clients).toMatchObject([{ emailOptOut: true }]);

  const [, action] = /<form method="post" action="([^"]+)"/.exec(page);
  expect(await visitor.post(`/${action}`)).toContain("Your reminders are on");
  expect(await isOptedOut()).toBe(false);
});

test("the one-click POST opts out", async () => {
  const { visitor, link, isOptedOut } = await aMailedLink();
  await visitor.send("POST", link, "List-Unsubscribe=One-Click", {
    "content-type": "application/x-www-form-urlencoded",
  });
  expect(await isOptedOut()).toBe(true);
});

test.each([
  ["HEAD", {}],
  ["GET", { "Sec-Purpose": "prefetch;prerender" }],
  ["GET", { Purpose: "prefetch" }],
  ["GET", { "X-Purpose": "preview" }],
  ["GET", { "X-Moz": "prefetch" }],
])("%s with %o changes nothing", async (method, headers) => {
  const { visitor, link, isOptedOut } = await aMailedLink();
  expect((await visitor.send(method, link, undefined, headers)).status).toBe(200);
  expect(await isOptedOut()).toBe(false);
});

test("an edit of the client never clears an opt-out, and the owner never sees the token", async () => {
  const { garage, visitor, link } = await aMailedLink();
  await visitor.get(link);
  const edited = await garage.put(`/clients/${garage.client.id}`, { email: "new@example.com", emailOptOut: false });
  expect(edited.emailOptOut).toBe(true);
  expect(JSON.stringify(await garage.get("/changes"))).not.toContain(link.split("=")[1]);
});

test.each(["?token=unknown", "?token=", "?token=a&token=b", ""])("/unsubscribe%s is a page with 404", async (query) => {
  const { visitor } = await aMailedLink();
  expect(await visitor.send("GET", `/unsubscribe${query}`)).toMatchObject({
    status: 404,
    body: expect.stringContaining("<h1>"),
  });
});

test("the business's name stays text on the page", async () => {
  const { visitor, link } = await aMailedLink({ name: `<script>"A&B"</script> 🚗` });
  const page = await visitor.get(link);
  expect(page).toContain("&lt;script&gt;&quot;A&amp;B&quot;&lt;/script&gt; 🚗");
  expect(page).not.toContain("<script>");
});
