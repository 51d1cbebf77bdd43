import { expect, test } from "vitest";

import { callLink, writeLink } from "./contact-links";

test.each([
  ["07700 900123", "tel:07700900123"],
  ["(202) 555-0100", "tel:2025550100"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["(+49) 30/123456", "tel:+4930123456"],
  ["\u202a+1 202\u2011555\u20110100\u202c", "tel:+12025550100"],
  ["٠٥٠١٢٣٤٥٦٧", "tel:0501234567"],
  ["Work: 555 0100 ext. 12", "tel:5550100"],
  ["555 0100, 555 0199", "tel:5550100"],
  ["*21*5550100#", "tel:21"],
  ["ask at the desk", undefined],
])("the phone %j dials %s", (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

test.each([
  ["ana@example.com", "mailto:ana@example.com"],
  ["ana+car@example.com", "mailto:ana%2Bcar@example.com"],
  ["a?subject=x&bcc=b%40c@example.com", "mailto:a%3Fsubject%3Dx%26bcc%3Db%2540c@example.com"],
])("the address %s writes to %s", (email, link) => {
  expect(writeLink(email)).toBe(link);
});
