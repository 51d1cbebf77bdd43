import { expect, test } from "vitest";

import { HOUR, MINUTE } from "@/core/dates";

import { apiAt, newGarage } from "./testing/api";
import { aFolder, aProcess } from "./testing/fixtures";
import { anSmtpServer } from "./testing/smtp";
import { MAIL_ON } from "./testing/test-server";
import { at } from "./testing/times";

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

/** Two processes that start at once on one new database, and a client that takes turns between them. */
async function twoServers() {
  const DATA_DIR = aFolder();
  const servers = await times(2, () => aProcess({ DATA_DIR }));
  const garage = await newGarage(servers[0].url);
  return { garage, through: (turn) => apiAt(servers[turn % 2].url, garage.token) };
}

test("50 saves at once for the last bay, from two processes, give one booking", async () => {
  const { garage, through } = await twoServers();
  for (let day = 1; day <= 5; day++) {
    const answers = await times(50, (turn) =>
      through(turn).send("POST", "/appointments", garage.booking(at("08:00", day))),
    );
    expect([countOf(answers, 201), countOf(answers, 409)]).toEqual([1, 49]);
  }
  expect((await garage.get("/appointments")).items).toHaveLength(5);
});

test("of 20 edits of one version, from two processes, one is saved and the others are told", async () => {
  const { garage, through } = await twoServers();
  const { id, version } = await garage.book(at("08:00"));
  const answers = await times(20, (turn) =>
    through(turn).send("PUT", `/appointments/${id}`, { version, note: `${turn}` }),
  );
  const current = await garage.get(`/appointments/${id}`);

  expect(answers.filter(({ status }) => status === 200).map(({ body }) => body)).toEqual([current]);
  expect(answers.filter(({ body }) => body.error?.current.note === current.note)).toHaveLength(19);
});

test("two reminder jobs on one database send each email once", async () => {
  const DATA_DIR = aFolder();
  const withoutMail = await aProcess({ DATA_DIR });
  const garage = await newGarage(withoutMail.url);
  const nextHour = Math.ceil(Date.now() / HOUR) * HOUR + HOUR;
  const jobs = await times(12, (index) => garage.book(new Date(nextHour + index * 30 * MINUTE)));
  expect((await garage.get("/appointments")).items).toEqual(jobs);

  // Each job sends four at once. No reply comes until both are at work, so their runs surely overlap.
  let release;
  const bothAtWork = new Promise((resolve) => (release = resolve));
  const smtp = await anSmtpServer({ onMessage: () => (smtp.received.length > 4 ? release() : bothAtWork) });
  const servers = await times(2, () => aProcess({ DATA_DIR, ...MAIL_ON, SMTP_URL: smtp.url }));

  const unsent = async () => (await garage.get("/appointments")).items.filter((job) => !job.reminderSentAt);
  await expect.poll(unsent, { timeout: 40_000 }).toEqual([]);
  await Promise.all(servers.map((server) => server.stop("SIGTERM")));
  expect(smtp.received).toHaveLength(12);
});
