import { expect, test } from "vitest";

import { aServer } from "../testing/fixtures";
import { replacePassword } from "./queries";
import { hashPassword, signIn } from "./sign-in";

test("a password that is replaced while it is being verified opens no session", async () => {
  const { context, newAccount } = await aServer();
  const { email, password, userId } = await newAccount();
  const replacement = await hashPassword("a new password");

  const attempt = signIn(context, { email, password });
  replacePassword(context.db, userId, replacement);
  await expect(attempt).rejects.toMatchObject({ code: "unauthorized" });
});
