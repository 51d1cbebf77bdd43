import { useState } from "react";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { signInSchema } from "@/core/schemas/account";
import { typed } from "@/core/schemas/typed";
import { readServerAddress } from "@/core/server-address";
import { useForm } from "@/hooks/use-form";
import { ApiError, failedWith } from "@/lib/api/error";
import { send } from "@/lib/api/http";
import { canChooseServer } from "@/lib/device/server-url";
import { usePreferences } from "@/lib/preferences";
import { signIn } from "@/lib/session/actions";
import { useSession } from "@/lib/session/store";

const schema = signInSchema.extend({ serverUrl: canChooseServer ? typed(readServerAddress) : z.string() });

/** The password is not sent to an address until a server has answered there. */
async function checkServer(serverUrl: string): Promise<void> {
  await send({ baseURL: serverUrl, url: "/health" }).catch((error: unknown) => {
    if (failedWith(error, "timeout")) throw error;
    const message = "Can't reach the server at this address.";
    throw new ApiError("invalid", message, { fields: { serverUrl: message } });
  });
}

export function SignInForm() {
  const lastEmail = useSession(({ account }) => account?.email);
  const serverUrl = usePreferences((preferences) => preferences.serverUrl);
  const form = useForm(schema, { serverUrl, email: lastEmail ?? "", password: "" });
  const [refusal, setRefusal] = useState(lastEmail && "You were signed out. Sign in to carry on where you were.");
  const [isCreating, setCreating] = useState(false);

  const submit = (create: boolean) =>
    form.submit(async ({ serverUrl: address, ...credentials }) => {
      setCreating(create);
      setRefusal(undefined);
      try {
        if (canChooseServer) await checkServer(address);
        await signIn(address, { ...credentials, create });
      } catch (error) {
        if (!failedWith(error, "unauthorized", "forbidden", "rate_limited", "unreachable")) throw error;
        const hint = !create && error.code === "unauthorized" ? " New here? Choose Create account." : "";
        setRefusal(error.message + hint);
      }
    });

  return (
    <Box className="gap-3.5 rounded-3xl bg-card p-5">
      {canChooseServer && (
        <TextField
          label="Server address"
          placeholder="https://garage.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field("serverUrl")}
        />
      )}
      <TextField
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
        {...form.field("email")}
      />
      <TextField
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submit(false)}
        {...form.field("password")}
      />
      {refusal && <Notice tone="bad" icon="error-outline" text={refusal} />}
      <Button label="Sign in" busy={form.isSaving && !isCreating} className="mt-1" onPress={() => submit(false)} />
      <Button label="Create account" kind="outline" busy={form.isSaving && isCreating} onPress={() => submit(true)} />
      <Text variant="caption" tone="muted" className="text-center">
        Forgot your password? Whoever runs your server can set a new one with its set-password command.
      </Text>
    </Box>
  );
}
