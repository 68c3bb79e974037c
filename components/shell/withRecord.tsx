import { useEffect, type ReactNode } from "react";
import { router } from "expo-router";

import { QueryFailure } from "@/components/ui/failureNotice";
import { Page } from "@/components/ui/page";
import type { Query } from "@/hooks/useQuery";

type Props<T> = {
  query: Query<T | null>;
  /** The list to go back to if the record does not exist, or is deleted. */
  otherwise: string;
  children(record: T): ReactNode;
};

export function WithRecord<T>({ query, otherwise, children }: Props<T>) {
  const isMissing = query.data === null;
  useEffect(() => {
    if (isMissing) router.dismissTo(otherwise);
  }, [isMissing, otherwise]);

  if (query.data) return children(query.data);
  return (
    <Page>
      <QueryFailure query={query} />
    </Page>
  );
}
