import { Box } from "@/components/ui/elements";
import { TextField } from "@/components/ui/text-field";
import type { Vehicle } from "@/core/records";
import { vehicleSchema } from "@/core/schemas/clients";
import { typedNumber } from "@/core/schemas/typed";
import type { Form } from "@/hooks/use-form";

export const vehicleFormSchema = vehicleSchema
  .omit({ clientId: true })
  .extend({ year: typedNumber.pipe(vehicleSchema.shape.year.unwrap()) });

export const vehicleValuesOf = (vehicle?: Vehicle) => ({
  make: vehicle?.make ?? "",
  model: vehicle?.model ?? "",
  plate: vehicle?.plate ?? "",
  year: vehicle?.year?.toString() ?? "",
});

export type VehicleValues = ReturnType<typeof vehicleValuesOf>;

interface VehicleFieldsProps {
  form: Pick<Form<VehicleValues, unknown>, "field" | "focus">;
  autoFocus?: boolean;
}

export function VehicleFields({ form: { field, focus }, autoFocus }: VehicleFieldsProps) {
  const common = { className: "flex-1", autoCorrect: false, enterKeyHint: "next" } as const;
  return (
    <>
      <Box className="flex-row gap-2.5">
        <TextField
          label="Make"
          autoFocus={autoFocus}
          onSubmitEditing={() => focus("model")}
          {...common}
          {...field("make")}
        />
        <TextField label="Model" onSubmitEditing={() => focus("plate")} {...common} {...field("model")} />
      </Box>
      <Box className="flex-row gap-2.5">
        <TextField
          label="Plate"
          autoCapitalize="characters"
          onSubmitEditing={() => focus("year")}
          {...common}
          {...field("plate")}
        />
        <TextField label="Year" inputMode="numeric" className="flex-1" {...field("year")} />
      </Box>
    </>
  );
}
