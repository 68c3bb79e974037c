import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { Page } from "@/components/ui/page";
import { Scroll } from "@/components/ui/scroll";

type Props = { title: string; hint: string; action: string; onPress(): void };

export function ProblemScreen({ title, hint, action, onPress }: Props) {
  return (
    <Page>
      <Scroll role="main">
        <EmptyState icon={TriangleAlert} title={title} hint={hint}>
          <Button label={action} onPress={onPress} />
        </EmptyState>
      </Scroll>
    </Page>
  );
}
