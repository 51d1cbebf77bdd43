import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";

import { ClientAppointments } from "@/components/booking/client-appointments";
import { ClientProfile } from "@/components/clients/client-profile";
import { EditClientSheet } from "@/components/clients/client-sheets";
import { ClientVehicles } from "@/components/clients/client-vehicles";
import { deleteClient } from "@/components/clients/delete-client";
import { VehicleSheet } from "@/components/clients/vehicle-sheet";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Bar, Screen } from "@/components/ui/screen";
import type { Client, Vehicle } from "@/core/records";
import { useAction } from "@/hooks/use-action";
import { useCache } from "@/lib/cache/store";
import type { StackParams } from "@/lib/routes";
import { showToast } from "@/lib/toast";

export function ClientScreen({ route }: NativeStackScreenProps<StackParams, "Client">) {
  const client = useCache(({ clients }) => clients.get(route.params.id));
  return <Screen kind="stack">{client ? <ClientDetail client={client} /> : <MissingClient />}</Screen>;
}

function MissingClient() {
  return (
    <>
      <StackHeader title="Client" />
      <EmptyState icon="person-off" title="This client is no longer here" hint="They may have been deleted." />
    </>
  );
}

function ClientDetail({ client }: { client: Client }) {
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  const [vehicleForm, setVehicleForm] = useState<{ vehicle?: Vehicle }>();
  const { run, isBusy } = useAction();
  const clientId = client.id;

  async function remove() {
    if (!(await deleteClient(client))) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast("Client deleted");
  }

  return (
    <>
      <StackHeader title="Client">
        <IconButton
          icon="delete-outline"
          kind="round"
          label="Delete client"
          disabled={isBusy}
          onPress={() => run(remove)}
        />
        <IconButton icon="edit" kind="round" label="Edit client" className="-mr-1" onPress={() => setEditing(true)} />
      </StackHeader>
      <ClientAppointments
        clientId={clientId}
        header={
          <>
            <ClientProfile client={client} />
            <ClientVehicles clientId={clientId} onEdit={(vehicle) => setVehicleForm({ vehicle })} />
          </>
        }
      />
      <Bar className="border-t border-line py-3">
        <Button
          label="Book appointment"
          icon="add"
          onPress={() => navigation.navigate("NewAppointment", { clientId })}
        />
      </Bar>
      {isEditing && <EditClientSheet client={client} onClose={() => setEditing(false)} />}
      {vehicleForm && <VehicleSheet clientId={clientId} {...vehicleForm} onClose={() => setVehicleForm(undefined)} />}
    </>
  );
}
