import { expect, test } from "vitest";

import { readServerAddress } from "./server-address";

test.each([
  ["garage.example.com", "https://garage.example.com"],
  [" HTTPS://Garage.Example.com/ ", "https://garage.example.com"],
  ["https://example.com:8443/Diary/", "https://example.com:8443/Diary"],
  ["https://example.com/app/calendar?view=week", "https://example.com"],
  ["https://example.com/apps", "https://example.com/apps"],
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["https://192.168.1.20", "https://192.168.1.20"],
  ["http://10.0.2.2:3000/app/", "http://10.0.2.2:3000"],
  ["http://172.31.0.1", "http://172.31.0.1"],
  ["http://[fd12::1]:3000", "http://[fd12::1]:3000"],
  ["localhost:3000", "http://localhost:3000"],
  ["front-desk.local", "http://front-desk.local"],
])("%j is read as %s", (typed, value) => {
  expect(readServerAddress(typed)).toEqual({ value });
});

test.each([
  "http://garage.example.com",
  "http://172.32.0.1",
  "http://192.169.1.20",
  "http://192.168.1.20.example.com",
  "http://localhost.example.com",
  "http://[2001:db8::1]",
])("plain HTTP to %s is refused", (typed) => {
  expect(readServerAddress(typed).error).toMatch(/^Use https/);
});

test.each(["", "my garage", "ftp://example.com", "https://", "http://localhost@example.com"])(
  "%j is no address",
  (typed) => {
    expect(readServerAddress(typed).error).toMatch(/^Enter the server's address/);
  },
);
