import { useState } from "react";
import { FlatList } from "react-native";

import { matcherFor, searchKey } from "@/core/search";
import { ButtonField, type FieldProps } from "./field";
import { Icon } from "./icon";
import type { Option } from "./radios";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { SearchField } from "./text-field";
import { Touchable } from "./touchable";

interface PickerFieldProps extends FieldProps {
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** One choice of very many, found by searching. */
export function PickerField({ options, value, onChange, ...field }: PickerFieldProps) {
  const [search, setSearch] = useState<string | null>(null);
  const matches = matcherFor(search ?? "");

  function choose(chosen: string) {
    setSearch(null);
    onChange(chosen);
  }

  return (
    <>
      <ButtonField
        {...field}
        shown={options.find((option) => option.value === value)?.label ?? "Choose"}
        icon="expand-more"
        onPress={() => setSearch("")}
      />
      {search !== null && (
        <Sheet title={field.label} holdsList onClose={() => setSearch(null)}>
          <SearchField label="Search" value={search} onChange={setSearch} autoFocus />
          <FlatList
            data={options.filter(({ label }) => matches(searchKey(label)))}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={16}
            ListEmptyComponent={<Text tone="muted">Nothing matches. Try fewer letters.</Text>}
            renderItem={({ item }) => (
              <Touchable
                className="flex-row items-center justify-between gap-2 border-b border-line py-3"
                onPress={() => choose(item.value)}
              >
                <Text className="shrink text-row">{item.label}</Text>
                {item.value === value && <Icon name="check" tone="brand" />}
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
