import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

import type { PagedQuery } from "@/hooks/useQuery";
import { QueryFailure } from "./failureNotice";
import { LIST_PROPS } from "./scroll";

type Props<Row> = Omit<FlatListProps<Row>, "data"> & {
  query: PagedQuery<Row>;
  empty: ReactElement;
};

/** A virtualised list that reads more of its query as it is scrolled. */
export function QueryList<Row extends { id: string }>({
  query,
  empty,
  ...props
}: Props<Row>) {
  return (
    <>
      <QueryFailure query={query} />
      <FlatList
        {...LIST_PROPS}
        data={query.data}
        onEndReached={query.loadMore}
        ListEmptyComponent={query.data ? empty : null}
        {...props}
      />
    </>
  );
}
