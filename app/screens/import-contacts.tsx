import { useNavigation } from "@react-navigation/native";

import { ContactChooser } from "@/components/clients/contact-chooser";
import { useAddressBook } from "@/components/clients/use-address-book";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { counted } from "@/core/text";
import { openSystemSettings } from "@/lib/device/system-settings";
import { showToast } from "@/lib/toast";

const OPEN_SETTINGS = { label: "Open settings", onPress: openSystemSettings };

const OBSTACLES = {
  denied: {
    icon: "lock",
    title: "No access to your contacts",
    hint: "Nothing was imported. To import names, phones and emails, allow this app to read contacts in the system settings.",
  },
  unavailable: {
    icon: "smartphone",
    title: "Import on your phone",
    hint: "A browser can't read your contacts. Import them in the phone app, and they appear here too.",
  },
  failed: { icon: "error-outline", title: "Your contacts couldn't be read", hint: "Nothing was imported." },
} as const;

export function ImportContactsScreen() {
  return (
    <Screen kind="stack">
      <StackHeader title="Import contacts" isForm />
      <ImportSteps />
    </Screen>
  );
}

function ImportSteps() {
  const navigation = useNavigation();
  const { state, readAgain } = useAddressBook();

  function finish(count: number) {
    if (navigation.isFocused()) navigation.goBack();
    showToast(`${counted(count, "client")} imported`);
  }

  if (state.stage === "reading") return <Progress label="Reading contacts" done={state.done} total={state.total} />;

  if (state.stage === "read") {
    const notice = state.isLimited && (
      <Notice text="This app sees only the contacts that you shared with it. You can share more in the system settings.">
        <Button kind="neutral" compact {...OPEN_SETTINGS} />
      </Notice>
    );
    return <ContactChooser contacts={state.contacts} notice={notice} onImported={finish} />;
  }

  const remedies = {
    denied: OPEN_SETTINGS,
    unavailable: {
      label: "Back to clients",
      onPress: () => navigation.navigate("Tabs", { screen: "Clients" }, { pop: true }),
    },
    failed: { label: "Try again", onPress: readAgain },
  };
  return (
    <ScrollBody>
      <EmptyState {...OBSTACLES[state.stage]} action={remedies[state.stage]} />
    </ScrollBody>
  );
}
