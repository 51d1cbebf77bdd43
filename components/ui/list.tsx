import type { ReactElement } from "react";
import { FlatList, type ViewStyle } from "react-native";

import { Box } from "./elements";

interface ListProps {
  /** Each with a key. Only those in view are rendered. */
  rows: readonly ReactElement[];
  empty?: ReactElement;
  contentStyle?: ViewStyle;
}

const renderRow = ({ item }: { item: ReactElement }) => <Box className="pb-2">{item}</Box>;

/** A long list of mixed rows: headings, cards, buttons. */
export function List({ rows, empty, contentStyle }: ListProps) {
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={empty}
      contentContainerStyle={contentStyle}
    />
  );
}
