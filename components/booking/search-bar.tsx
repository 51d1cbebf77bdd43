import { memo } from "react";

import { Button } from "@/components/ui/button";
import { Bar } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/text-field";

interface SearchBarProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (search: string) => void;
  addLabel: string;
  onAdd: () => void;
}

/** A step's search, beside the way to add what it does not find. */
export const SearchBar = memo(function SearchBar({ addLabel, onAdd, ...search }: SearchBarProps) {
  return (
    <Bar className="flex-row gap-2 pb-2">
      <SearchField {...search} className="flex-1" />
      <Button
        label="New"
        aria-label={addLabel}
        kind="outline"
        icon="add"
        compact
        className="rounded-xl px-3"
        onPress={onAdd}
      />
    </Bar>
  );
});
