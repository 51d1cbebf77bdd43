import { useState } from "react";
import { z } from "zod";

import { Overline } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { isSameVehicle } from "@/core/duplicates";
import type { Client, Vehicle } from "@/core/records";
import { clientSchema, type VehicleInput } from "@/core/schemas/clients";
import { useForm, useTarget, type Form } from "@/hooks/use-form";
import { createRecord, saveRecord } from "@/lib/api/writes";
import { vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { newId } from "@/lib/ids";
import { DuplicateNotice } from "./duplicate-notice";
import { VehicleFields, vehicleFormSchema, vehicleValuesOf, type VehicleValues } from "./vehicle-fields";

const clientValuesOf = (client?: Client) => ({
  name: client?.name ?? "",
  phone: client?.phone ?? "",
  email: client?.email ?? "",
  note: client?.note ?? "",
});

type ClientValues = ReturnType<typeof clientValuesOf>;

interface ContactFieldsProps {
  form: Pick<Form<ClientValues, unknown>, "field" | "focus">;
  autoFocus?: boolean;
}

function ContactFields({ form: { field, focus }, autoFocus }: ContactFieldsProps) {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="next"
        onSubmitEditing={() => focus("phone")}
        {...field("name")}
      />
      <TextField label="Phone" inputMode="tel" {...field("phone")} />
      <TextField label="Email" inputMode="email" autoCapitalize="none" autoCorrect={false} {...field("email")} />
    </>
  );
}

export function EditClientSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const target = useTarget(client);
  const form = useForm(clientSchema, clientValuesOf(client));
  const save = () => form.submit((input) => saveRecord("clients", target, input).then(onClose));
  return (
    <FormSheet title="Edit client" form={form} onSave={save} onClose={onClose}>
      <ContactFields form={form} />
      <TextField label="Note" multiline {...form.field("note")} />
    </FormSheet>
  );
}

/** The vehicle is optional, but once any of it is typed it must be whole. */
const optionalVehicleSchema = z.preprocess(
  (values: VehicleValues) =>
    [values.make, values.model, values.plate, values.year].join("").trim() ? values : undefined,
  vehicleFormSchema.optional(),
);

const newClientSchema = z.custom<ClientValues & VehicleValues>().transform((values, context) => {
  const client = clientSchema.safeParse(values);
  const vehicle = optionalVehicleSchema.safeParse(values);
  for (const { path, message } of [client, vehicle].flatMap(({ error }) => error?.issues ?? [])) {
    context.addIssue({ code: "custom", path, message });
  }
  return client.success ? { client: client.data, vehicle: vehicle.data } : z.NEVER;
});

/** Puts a search that found nobody into the field that it looks like. */
function valuesFromSearch(typed: string): Partial<ClientValues & VehicleValues> {
  const search = typed.trim();
  if (search.includes("@")) return { email: search };
  if (/^[\d\s+()/.-]{5,}$/.test(search)) return { phone: search };
  return /\d/.test(search) ? { plate: search.toUpperCase() } : { name: search };
}

interface NewClientSheetProps {
  search?: string;
  /** With the new client, or the one who turned out to be there already, and the vehicle if one was typed. */
  onDone: (client: Client, vehicle?: Vehicle) => void;
  onClose: () => void;
}

export function NewClientSheet({ search = "", onDone, onClose }: NewClientSheetProps) {
  const [ids] = useState(() => ({ client: newId(), vehicle: newId() }));
  const form = useForm(newClientSchema, { ...clientValuesOf(), ...vehicleValuesOf(), ...valuesFromSearch(search) });

  function finish(client: Client, vehicle: Vehicle | undefined) {
    onClose();
    onDone(client, vehicle);
  }

  const addVehicle = ({ id: clientId }: Client, vehicle: Omit<VehicleInput, "clientId"> | undefined) =>
    vehicle && createRecord("vehicles", ids.vehicle, { ...vehicle, clientId });

  const save = () =>
    form.submit(async ({ client, vehicle }) => {
      const saved = await createRecord("clients", ids.client, client);
      finish(saved, await addVehicle(saved, vehicle));
    });

  /** A client who is known already may well have come with another car. */
  function takeKnown(client: Client) {
    const known = vehiclesOf(useCache.getState().vehicles, client.id).find((own) => isSameVehicle(own, form.values));
    if (known) finish(client, known);
    else
      void form.submitPart(optionalVehicleSchema, async (vehicle) => finish(client, await addVehicle(client, vehicle)));
  }

  return (
    <FormSheet title="New client" form={form} onSave={save} onClose={onClose}>
      <ContactFields form={form} autoFocus />
      <DuplicateNotice typed={form.values} ownId={ids.client} onUse={takeKnown} />
      <Overline className="mt-1">Vehicle, if known</Overline>
      <VehicleFields form={form} />
    </FormSheet>
  );
}
