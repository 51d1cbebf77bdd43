import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { FormSheet } from "@/components/ui/sheet";
import { vehicleWithPlate } from "@/core/names";
import type { Vehicle } from "@/core/records";
import { useAction } from "@/hooks/use-action";
import { useForm, useTarget } from "@/hooks/use-form";
import { deleteRecord, saveRecord } from "@/lib/api/writes";
import { VehicleFields, vehicleFormSchema, vehicleValuesOf } from "./vehicle-fields";

interface VehicleSheetProps {
  clientId: string;
  vehicle?: Vehicle;
  onSaved?: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function VehicleSheet({ clientId, vehicle, onSaved, onClose }: VehicleSheetProps) {
  const target = useTarget(vehicle);
  const form = useForm(vehicleFormSchema, vehicleValuesOf(vehicle));
  const { run, isBusy } = useAction();

  const save = () =>
    form.submit(async (fields) => {
      const saved = await saveRecord("vehicles", target, { ...fields, clientId });
      onClose();
      onSaved?.(saved);
    });

  async function remove(removed: Vehicle) {
    const title = `Remove ${vehicleWithPlate(removed)}?`;
    const message = "Appointments that already have it keep showing it.";
    if (!(await confirm({ title, message, action: "Remove", destructive: true }))) return;
    await deleteRecord("vehicles", removed.id);
    onClose();
  }

  return (
    <FormSheet
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      form={form}
      onSave={save}
      onClose={onClose}
      secondAction={
        vehicle && <Button label="Remove" kind="danger" busy={isBusy} onPress={() => run(() => remove(vehicle))} />
      }
    >
      <VehicleFields form={form} autoFocus={!vehicle} />
    </FormSheet>
  );
}
