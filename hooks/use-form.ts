import { useState } from "react";
import type { TextInput } from "react-native";
import type { ZodType } from "zod";

import { fieldErrorsOf, type FieldErrors } from "@/core/errors";
import { changedFields } from "@/core/lists";
import { failedWith } from "@/lib/api/error";
import { newId } from "@/lib/ids";
import { showProblem } from "@/lib/toast";
import { useAction } from "./use-action";

type TextNames<Values> = { [Name in keyof Values & string]: Values[Name] extends string ? Name : never }[keyof Values &
  string];

export interface Form<Values, Output> {
  values: Values;
  errors: FieldErrors;
  isDirty: boolean;
  isSaving: boolean;
  set(changes: Partial<Values>): void;
  /** The props of a `TextField`. */
  field(name: TextNames<Values>): {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    ref: (input: TextInput | null) => void;
  };
  focus(name: TextNames<Values>): void;
  /** Checks the values and, if they pass, saves them. Whatever fails, what was typed stays. */
  submit(save: (output: Output) => Promise<unknown>): Promise<void>;
  /** The same, for a second action that needs only the part of the values that `schema` reads. */
  submitPart<Part>(schema: ZodType<Part>, save: (part: Part) => Promise<unknown>): Promise<void>;
  reset(values: Values): void;
}

/** A form's values and errors. Its fields are named as in the API, so the server's errors land beside them too. */
export function useForm<Values extends object, Output>(schema: ZodType<Output>, initial: Values): Form<Values, Output> {
  const [untouched, setUntouched] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const { run, isBusy } = useAction();

  function set(changes: Partial<Values>) {
    setValues((before) => ({ ...before, ...changes }));
    const isUnchanged = ([path]: [string, string]) => !((path.split(".")[0] ?? "") in changes);
    setErrors((before) => Object.fromEntries(Object.entries(before).filter(isUnchanged)));
  }

  function show(found: FieldErrors) {
    setErrors(found);
    // Focusing scrolls the field into view. An error with no text field might be out of sight.
    const [, input] = [...inputs].find(([name, candidate]) => candidate && name in found) ?? [];
    if (input) input.focus();
    else showProblem(Object.values(found)[0] ?? "Check the marked fields.");
  }

  const submitPart: Form<Values, Output>["submitPart"] = (partSchema, save) =>
    run(async () => {
      const parsed = partSchema.safeParse(values);
      if (!parsed.success) return show(fieldErrorsOf(parsed.error));
      try {
        await save(parsed.data);
      } catch (error) {
        if (!failedWith(error, "invalid") || !error.details.fields) throw error;
        show(error.details.fields);
      }
    });

  return {
    values,
    errors,
    isDirty: Object.keys(changedFields(untouched, values)).length > 0,
    isSaving: isBusy,
    set,
    field: (name) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
      ref: (input) => void inputs.set(name, input),
    }),
    focus: (name) => inputs.get(name)?.focus(),
    submit: (save) => submitPart(schema, save),
    submitPart,
    reset(next) {
      setUntouched(next);
      setValues(next);
      setErrors({});
    },
  };
}

/** What a form saves to with `saveRecord`: the record as it was when the form opened, or the id of a new one. */
export function useTarget<Stored extends { id: string }>(record: Stored | undefined) {
  const [target] = useState(() => ({ id: record?.id ?? newId(), opened: record }));
  return target;
}
