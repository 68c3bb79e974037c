import { FailureNotice } from "@/components/ui/failureNotice";
import { Segmented } from "@/components/ui/segmented";
import { useSetting } from "@/hooks/useSetting";
import { Section } from "./section";

const THEMES = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "system", label: "System" },
] as const;

export function ThemeSetting() {
  const { value, onChange, failure } = useSetting("theme");
  return (
    <Section title="Theme">
      <Segmented
        label="Theme"
        options={THEMES}
        value={value ?? "system"}
        onChange={onChange}
      />
      <FailureNotice failure={failure} isInset={false} />
    </Section>
  );
}
