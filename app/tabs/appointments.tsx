import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { ScrollView } from "react-native";

import { AppointmentList } from "@/components/calendar/appointment-list";
import { IconButton } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { TabHeader } from "@/components/ui/headers";
import type { Option } from "@/components/ui/radios";
import { Bar, Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/text-field";
import type { Status } from "@/core/records";
import { STATUS_NAMES, STATUSES } from "@/core/statuses";
import { useWidth } from "@/hooks/use-width";

const STATUS_OPTIONS: Option<Status | undefined>[] = [
  { value: undefined, label: "All" },
  ...STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

export function AppointmentsTab() {
  const navigation = useNavigation();
  const { gutter } = useWidth();
  const [status, setStatus] = useState<Status>();
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed.trim());

  function clearFilter() {
    setStatus(undefined);
    setTyped("");
  }

  return (
    <Screen kind="tab">
      <TabHeader title="Appointments">
        <IconButton
          icon="add"
          kind="filled"
          label="New appointment"
          onPress={() => navigation.navigate("NewAppointment")}
        />
      </TabHeader>
      <Bar>
        <SearchField label="Search appointments" placeholder="Client or plate" value={typed} onChange={setTyped} />
      </Bar>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
        contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: 4 }}
      >
        <Chips label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </ScrollView>
      <AppointmentList filter={{ status, search }} onClearFilter={clearFilter} />
    </Screen>
  );
}
