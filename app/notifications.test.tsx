import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, Linking, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { AXIS_WIDTH, HOUR_HEIGHT } from "@/components/calendar/geometry";
import { addDays } from "@/core/dates";
import {
  at,
  bringToForeground,
  eraseFiles,
  launch,
  MONDAY,
  network,
  newShop,
  notificationCentre,
  open,
  openTab,
  press,
  quit,
  see,
  seeNo,
  sendToBackground,
  setClock,
  signIn,
  TUESDAY,
  type,
} from "@/testing/phone";

async function shopWithJob() {
  const shop = await newShop();
  const [client, service] = await Promise.all([shop.addClient("Ana Díaz"), shop.addService("Oil change", 4000, 60)]);
  const book = (start) => shop.book(client, [service], start);
  return { shop, client, book, job: await book(at(MONDAY, "09:00")) };
}

/** The app, open on a job on Monday at 09:00 whose notification is pending. */
async function openWithJob() {
  const made = await shopWithJob();
  await open(made.shop);
  await expectNotification(made.job, at(MONDAY, "08:30"));
  return made;
}

const expectNotification = ({ id }, time) => waitFor(() => expect(notificationCentre.timeOf(id)).toBe(time));

const contentOf = ({ id }) => notificationCentre.pending.get(id).request.content;

async function comeBack() {
  await sendToBackground();
  await bringToForeground();
}

describe("keeping in step", () => {
  test("a notification names the job, and shows with a sound also while the app is open", async () => {
    const { job } = await openWithJob();
    const text = { title: "09:00 · Ana Díaz", body: "VW Golf · AB12 CDE · Oil change" };
    expect(contentOf(job)).toEqual({ ...text, sound: true });
    expect(await notificationCentre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
    const { channelId } = notificationCentre.pending.get(job.id).request.trigger;
    expect(channelId).toBe(Platform.select({ android: "appointments" }));
  });

  test("acceptance check 5: Calendar edit", async () => {
    const { job } = await openWithJob();
    await press("Week", "radio");
    await screen.findByTestId(`block-${job.id}`);

    const mondayMiddle = AXIS_WIDTH + (Dimensions.get("window").width - AXIS_WIDTH) / 14;
    const pointerAt = (hour) => ({ x: mondayMiddle, y: (hour + 0.5) * HOUR_HEIGHT, absoluteY: hour * HOUR_HEIGHT });
    await act(async () =>
      fireGestureHandler(getByGestureTestId("hold"), [
        { state: State.BEGAN, ...pointerAt(9) },
        { state: State.ACTIVE, ...pointerAt(9) },
        { state: State.ACTIVE, ...pointerAt(14) },
        { state: State.END, ...pointerAt(14) },
      ]),
    );
    await see("Move this appointment?");
    expect(notificationCentre.timeOf(job.id)).toBe(at(MONDAY, "08:30"));
    await press("Move");
    await see("Moved to");

    await openTab("Appointments");
    await see(/^14:00 – 15:00$/);
    await seeNo("09:00");
    await expectNotification(job, at(MONDAY, "13:30"));
    expect(contentOf(job).title).toBe("14:00 · Ana Díaz");
  });

  test("another device's changes arrive when the app is next open", async () => {
    const { shop, client, book, job } = await openWithJob();
    const added = await book(at(TUESDAY, "10:00"));
    await shop.call("PUT", `/appointments/${job.id}`, { version: job.version, status: "cancelled" });
    await comeBack();
    await expectNotification(added, at(TUESDAY, "09:30"));
    await expectNotification(job, undefined);

    await shop.call("PUT", "/business", { ownReminderMin: 120 });
    await shop.call("PUT", `/clients/${client.id}`, { name: "Ana Ruiz" });
    await comeBack();
    await expectNotification(added, at(TUESDAY, "08:00"));
    expect(contentOf(added).title).toBe("10:00 · Ana Ruiz");
  });

  test("the nearest 60 are pending, and the next takes its turn even offline", async () => {
    const { shop, book, job } = await shopWithJob();
    const days = Array.from({ length: 70 }, (_, index) => addDays(TUESDAY, index));
    const later = await Promise.all(days.map((day) => book(at(day, "09:00"))));
    const expectPending = (jobs) =>
      waitFor(() => expect(new Set(notificationCentre.pending.keys())).toEqual(new Set(jobs.map(({ id }) => id))));

    await open(shop);
    await expectPending([job, ...later.slice(0, 59)]);

    network.setConnected(false);
    await see("Offline — read only");
    setClock(at(MONDAY, "08:30"));
    notificationCentre.deliver(job.id);
    await comeBack();
    await expectPending(later.slice(0, 60));
  });
});

describe("permission", () => {
  test("it is asked for when there is first a job to be reminded of", async () => {
    const { shop, book, job } = await shopWithJob();
    await shop.call("DELETE", `/appointments/${job.id}`);
    await open(shop);
    await press("Settings");
    await see("Allow notifications");
    expect(notificationCentre.permission.timesAsked).toBe(0);

    const booked = await book(at(MONDAY, "11:00"));
    await comeBack();
    await expectNotification(booked, at(MONDAY, "10:30"));
    await see("A change made on another device");
  });

  test("after a no that Android would ask about again, only Settings asks", async () => {
    const { shop, job } = await shopWithJob();
    notificationCentre.permission.answer = "undetermined";
    await open(shop);
    await waitFor(() => expect(notificationCentre.permission.timesAsked).toBe(1));
    await comeBack();
    await press("Settings");
    await see("Notifications are off");
    expect(notificationCentre.permission.timesAsked).toBe(1);

    notificationCentre.permission.answer = "granted";
    await press("Allow notifications");
    await expectNotification(job, at(MONDAY, "08:30"));
  });

  test("when it is denied Settings links to the system's, and notices the change on return", async () => {
    const { shop, job } = await shopWithJob();
    notificationCentre.permission.answer = "denied";
    jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await open(shop);
    await press("Settings");
    await press("Open system settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(notificationCentre.pending.size).toBe(0);

    notificationCentre.permission.status = "granted";
    await comeBack();
    await seeNo("Notifications are off");
    await expectNotification(job, at(MONDAY, "08:30"));
  });
});

describe("a tap", () => {
  test("opens the appointment", async () => {
    const { job } = await openWithJob();
    notificationCentre.deliver(job.id);
    await act(async () => notificationCentre.tap(job.id));
    await see("No-show");
  });

  test.each([
    ["an open sheet", "Clients", ["New client"]],
    ["a sheet over a sheet", "Services", ["Categories", "New category"]],
  ])("opens it in front of %s, which is there again afterwards", async (_case, tab, buttons) => {
    const { job } = await openWithJob();
    await openTab(tab);
    for (const button of buttons) await press(button);
    await type("Name", "Typed so far");
    notificationCentre.deliver(job.id);
    await act(async () => notificationCentre.tap(job.id));
    await see("No-show");
    expect(screen.queryByLabelText("Name", { includeHiddenElements: true })).toBeNull();

    await press("Close");
    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Typed so far");
  });

  test("opens it from a cold start too, and only once", async () => {
    const { job } = await openWithJob();
    await quit();
    notificationCentre.deliver(job.id);
    notificationCentre.tap(job.id);
    await launch();
    await see("No-show");
    expect(notificationCentre.lastResponse).toBeNull();
  });
});

describe("no client's name stays on the phone", () => {
  const endings = {
    async "signing out"() {
      await press("Settings");
      await press("Sign out");
    },
    async "deleting the account"() {
      await press("Settings");
      await press("Delete account");
      await press("Delete everything");
    },
    async "a refused token"(shop) {
      await shop.call("DELETE", "/account");
      await comeBack();
    },
    async "a start without an account"() {
      await quit();
      eraseFiles();
      await launch();
    },
  };

  test.each(Object.keys(endings))("after %s", async (ending) => {
    const { shop, book, job } = await shopWithJob();
    const next = await book(at(TUESDAY, "09:00"));
    await open(shop);
    await expectNotification(job, at(MONDAY, "08:30"));
    await expectNotification(next, at(TUESDAY, "08:30"));
    notificationCentre.deliver(job.id);

    await endings[ending](shop);
    await waitFor(() => expect([...notificationCentre.pending, ...notificationCentre.presented]).toEqual([]));
  });

  test("and signing in again brings the notifications back", async () => {
    const { shop, job } = await openWithJob();
    await endings["signing out"]();
    await expectNotification(job, undefined);
    await signIn(shop.email);
    await expectNotification(job, at(MONDAY, "08:30"));
  });
});
