import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AccountSection } from "@/components/settings/account-section";
import { BusinessFields, businessFormSchema, businessValuesOf } from "@/components/settings/business-fields";
import { confirmSettings } from "@/components/settings/confirm-settings";
import { NotificationNotice } from "@/components/settings/notification-notice";
import { TimeOffSection } from "@/components/settings/time-off-section";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/headers";
import { useLeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { useBusiness } from "@/hooks/use-business";
import { useForm } from "@/hooks/use-form";
import { editsOf, saveBusiness } from "@/lib/api/writes";
import { showToast } from "@/lib/toast";

export function SettingsScreen() {
  const navigation = useNavigation();
  const business = useBusiness();
  const [opened] = useState(business);
  const form = useForm(businessFormSchema, businessValuesOf(opened));
  const leave = useLeaveGuard(form.isDirty);

  const save = () =>
    form.submit(async (input) => {
      if (!(await confirmSettings(opened, input))) return;
      await saveBusiness(editsOf(opened, input));
      showToast("Settings saved");
      leave(navigation.goBack);
    });

  return (
    <Screen kind="stack">
      <StackHeader title="Settings" isForm>
        <Button label="Save" compact busy={form.isSaving} className="px-5" onPress={save} />
      </StackHeader>
      <ScrollBody>
        <TimeOffSection />
        <BusinessFields form={form} />
        <NotificationNotice />
        {!business.emailConfigured && (
          <Notice
            icon="mail-outline"
            title="Email is not set up"
            text="Clients get no reminders until whoever runs your server gives it a mail server."
          />
        )}
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
