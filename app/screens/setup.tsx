import { businessDefaults } from "@/components/settings/business-defaults";
import { BusinessFields, businessFormSchema } from "@/components/settings/business-fields";
import { Button } from "@/components/ui/button";
import { Bar, Screen, ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useForm } from "@/hooks/use-form";
import { saveBusiness } from "@/lib/api/writes";
import { signOut } from "@/lib/session/actions";

export function SetupScreen() {
  const form = useForm(businessFormSchema, businessDefaults());
  return (
    <Screen kind="stack">
      <ScrollBody>
        <Text variant="title" role="heading" className="mt-3">
          Business setup
        </Text>
        <Text tone="muted">Name your business and check the rest. All of it can be changed later in Settings.</Text>
        <BusinessFields form={form} />
        <Button label="Sign out" kind="plain" onPress={signOut} />
      </ScrollBody>
      <Bar className="border-t border-line py-3">
        <Button label="Save" busy={form.isSaving} onPress={() => form.submit(saveBusiness)} />
      </Bar>
    </Screen>
  );
}
