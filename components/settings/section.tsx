import type { ReactNode } from "react";

import { Column } from "@/components/ui/stack";
import { Heading } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { border } = useColors();
  return (
    <Column
      gap={10}
      style={{ paddingBottom: 20, borderBottomWidth: 1, borderColor: border }}
    >
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
