import type { Ref } from "react";
// eslint-disable-next-line no-restricted-imports -- this is the kit's
import { FlatList, type FlatListProps } from "react-native";

import { CONTENT_PADDING, SCROLL_PROPS } from "./scroll";

export type ListProps<Row> = FlatListProps<Row> & { ref?: Ref<FlatList<Row>> };

/** Rows go by their id. FlatList alone would take a song's musical `key`. */
export function List<Row extends { id: string }>(props: ListProps<Row>) {
  return (
    <FlatList
      {...SCROLL_PROPS}
      keyExtractor={(row) => row.id}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={{ ...CONTENT_PADDING, gap: 8 }}
      {...props}
    />
  );
}
