import { FailureNotice } from "@/components/ui/failureNotice";
import { SwitchRow } from "@/components/ui/switchRow";
import type { useSetting } from "@/hooks/useSetting";

type Props = ReturnType<typeof useSetting<"keepAwake">> & {
  label: string;
  hint: string;
};

export function SettingSwitch({ value, failure, ...row }: Props) {
  if (value === undefined) return null;
  return (
    <>
      <SwitchRow value={value} {...row} />
      <FailureNotice failure={failure} isInset={false} />
    </>
  );
}
