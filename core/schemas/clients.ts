import { z } from "zod";

import { LIMITS } from "../limits";
import { id, note, optionalEmail, optionalText, requiredText, wholeNumber } from "./fields";

const YEAR_OF_THE_FIRST_CAR = 1885;

export const clientSchema = z.object({
  name: requiredText("Enter the client's name.", LIMITS.clientName),
  phone: optionalText(),
  email: optionalEmail,
  note,
});

const BATCH_RULE = `Send a list of at most ${LIMITS.importBatch} clients.`;

export const clientImportSchema = z.object({
  clients: z.array(z.any(), BATCH_RULE).max(LIMITS.importBatch, BATCH_RULE).pipe(z.array(clientSchema)),
});

export const vehicleSchema = z.object({
  clientId: id("Choose a client."),
  make: requiredText("Enter the make."),
  model: requiredText("Enter the model."),
  year: wholeNumber(YEAR_OF_THE_FIRST_CAR, LIMITS.lastYear, "Enter a year, such as 2018.").nullish(),
  plate: optionalText(),
});

export type ClientInput = z.output<typeof clientSchema>;
export type VehicleInput = z.output<typeof vehicleSchema>;
