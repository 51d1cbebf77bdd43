import type { ReactElement } from "react";
import { FlatList, View, type ViewStyle } from "react-native";

interface ListProps {
  /** Each with a key. Only those in view are rendered. */
  rows: readonly ReactElement[];
  empty?: ReactElement;
  contentStyle?: ViewStyle;
}

const renderRow = ({ item }: { item: ReactElement }) => <View className="pb-2">{item}</View>;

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
