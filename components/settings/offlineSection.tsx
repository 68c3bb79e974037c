import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useOffline } from "@/hooks/useOffline";
import { Section } from "./section";

type Words = { title: string; hint: string };

const COPY = {
  saved: {
    title: "Ready offline",
    hint: "The app opens and works with no signal.",
  },
  saving: {
    title: "Getting ready for offline…",
    hint: "Stay connected while the app is saved in this browser.",
  },
  failed: {
    title: "Not ready offline",
    hint: "The app could not be saved in this browser. Check the connection and the free space.",
  },
  unsupported: {
    title: "Not available offline",
    hint: "The app cannot be saved here, so it needs a connection to open.",
  },
};

const KEPT = {
  title: "Data protected",
  hint: "This browser has promised to keep your data until you clear it.",
};

const NOT_KEPT = {
  title: "Data not protected",
  hint: "This browser has not promised to keep your data. Adding the app to your home screen can help. Make backups.",
};

export function OfflineSection() {
  const offline = useOffline();
  if (!offline) return null;
  return (
    <Section title="Offline">
      <Fact {...COPY[offline.copy]} />
      {offline.copy === "failed" && (
        <Button
          label="Save for offline"
          variant="outline"
          onPress={offline.retry}
        />
      )}
      <Fact {...(offline.isDataKept ? KEPT : NOT_KEPT)} />
    </Section>
  );
}

function Fact({ title, hint }: Words) {
  return (
    <Column gap={2}>
      <Text variant="strong">{title}</Text>
      <Caption>{hint}</Caption>
    </Column>
  );
}
