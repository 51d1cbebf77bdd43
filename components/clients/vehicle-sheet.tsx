import { DeleteButton } from "@/components/ui/delete-button";
import { FormSheet } from "@/components/ui/sheet";
import { vehicleWithPlate } from "@/core/names";
import type { Vehicle } from "@/core/records";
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

  const save = () =>
    form.submit(async (fields) => {
      const saved = await saveRecord("vehicles", target, { ...fields, clientId });
      onClose();
      onSaved?.(saved);
    });

  return (
    <FormSheet
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      form={form}
      onSave={save}
      onClose={onClose}
      secondAction={
        vehicle && (
          <DeleteButton
            label="Remove"
            title={`Remove ${vehicleWithPlate(vehicle)}?`}
            message="Appointments that already have it keep showing it."
            onDelete={() => deleteRecord("vehicles", vehicle.id).then(onClose)}
          />
        )
      }
    >
      <VehicleFields form={form} autoFocus={!vehicle} />
    </FormSheet>
  );
}
