import { expect, test } from "vitest";

import { matcherFor, searchKey } from "./search";

test.each([
  ["diaz", "Ana Díaz"],
  ["DÍAZ", "Ana Diaz"],
  ["di\u0301az", "Ana Díaz"],
  ["lukasz", "Łukasz"],
  ["soren", "Søren"],
  ["strasse", "STRAẞE"],
  ["ilhan isik", "İlhan Işık"],
  ["obrien", "O’Brien"],
  ["ΠΑΠΑΣ", "Παπάς"],
  ["петр", "ПЁТР"],
  ["محمد", "مُحَمَّد"],
  ["田中", "田中 太郎"],
  ["ab12 cde", "AB12CDE"],
  ["AB-12-CDE", "AB12CDE"],
  ["ＡＢ１２", "ab 12 cde"],
  ["7700900", "07700 900123"],
  ["٧٧٠٠", "07700 900123"],
])("%j finds %j", (search, text) => expect(matcherFor(search)(searchKey(null, text))).toBe(true));

test("a search does not match across fields, nor what is not there", () => {
  expect(matcherFor("diaz077")(searchKey("Ana Díaz", "07700"))).toBe(false);
  expect(matcherFor("佐藤")(searchKey("田中"))).toBe(false);
});
