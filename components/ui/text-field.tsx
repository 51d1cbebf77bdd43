import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { cn } from "@/lib/cn";
import { IconButton } from "./button";
import { Box } from "./elements";
import { Field, fieldBox, type FieldProps } from "./field";
import { Icon } from "./icon";
import { usePalette } from "./palette";

// Below 16 points a phone's browser zooms in on the focused field.
const INPUT_TEXT = "font-regular text-section text-ink";

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hideLabel, hint, error, className, ...input }: TextFieldProps) {
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={cn(fieldBox(error), INPUT_TEXT, input.multiline && "min-h-20")}
        {...input}
      />
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (search: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, placeholder = label, value, onChange, autoFocus, className }: SearchFieldProps) {
  return (
    <Box className={cn("justify-center", className)}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        className={`min-h-11 rounded-xl border border-line bg-card py-2 pl-10 ${value ? "pr-11" : "pr-2"} ${INPUT_TEXT}`}
      />
      <Box className="pointer-events-none absolute left-3">
        <Icon name="search" tone="muted" />
      </Box>
      {value !== "" && (
        <IconButton icon="close" label="Clear the search" className="absolute right-0" onPress={() => onChange("")} />
      )}
    </Box>
  );
}
