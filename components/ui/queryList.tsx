import { useEffect, useRef, type ReactElement } from "react";
import type { FlatList } from "react-native";

import type { PagedQuery } from "@/hooks/useQuery";
import { QueryFailure } from "./failureNotice";
import { List, type ListProps } from "./list";

type Props<Row> = Omit<ListProps<Row>, "data"> & {
  query: PagedQuery<Row>;
  empty: ReactElement | null;
};

/** A virtualised list that reads more of its query as it is scrolled. */
export function QueryList<Row extends { id: string }>({
  query,
  empty,
  ...props
}: Props<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const shownFor = useRef(query.question);
  useEffect(() => {
    if (shownFor.current === query.question) return;
    shownFor.current = query.question;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.question]);

  return (
    <>
      <QueryFailure query={query} />
      <List
        ref={list}
        data={query.data}
        onEndReached={query.loadMore}
        ListEmptyComponent={query.data ? empty : null}
        {...props}
      />
    </>
  );
}
