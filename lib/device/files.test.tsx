import { File, Paths } from "expo-file-system";

import { files } from "./files";

const temporary = () => new File(Paths.document, "scheduler", "note.json.new");

test("a crash while writing leaves the old text", async () => {
  await files.write("note", "old");
  temporary().write("ne");
  expect(await files.read("note")).toBe("old");
  expect(await files.names()).toEqual(["note"]);
});

test("a crash between the two halves of a move leaves the new text, which can be removed", async () => {
  await files.write("note", "new");
  new File(Paths.document, "scheduler", "note.json").moveSync(temporary());
  expect(await files.read("note")).toBe("new");
  await files.remove("note");
  expect(await files.names()).toEqual([]);
});
