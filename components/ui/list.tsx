import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { Box } from "./elements";
import type { ScrollProps } from "./scroll-props";

interface ListProps extends ScrollProps {
  /** Each with a key. Only those in view are rendered. */
  rows: readonly ReactElement[];
  empty?: ReactElement;
}

const renderRow = ({ item }: { item: ReactElement }) => <Box className="pb-2">{item}</Box>;

/** A long list of mixed rows: headings, cards, buttons. */
export function List({ rows, empty, ...scroll }: ListProps) {
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={empty}
      {...scroll}
    />
  );
}
