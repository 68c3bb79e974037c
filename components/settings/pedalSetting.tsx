import { useState } from "react";

import { Alert } from "@/components/ui/alert";
import { Caption } from "@/components/ui/text";
import { useIsInSight } from "@/hooks/useQuery";
import { useSetting } from "@/hooks/useSetting";
import { pedalKey } from "@/lib/stage/pedal";
import { useKeys } from "@/platform/keys";
import { SettingSwitch } from "./settingSwitch";

const EFFECTS = {
  on: "starts, resumes or completes the entry",
  back: "undoes, while Undo shows",
};

export function PedalSetting() {
  const footPedal = useSetting("footPedal");
  const isInSight = useIsInSight();
  return (
    <>
      <SettingSwitch
        label="Foot pedal"
        hint="A page-turner pedal, or a keyboard, moves the set on."
        {...footPedal}
      />
      {footPedal.value && isInSight && <LastKey />}
    </>
  );
}

function LastKey() {
  const [key, setKey] = useState<string>();
  useKeys((heard) => {
    setKey(heard);
    return false;
  });
  const known = key === undefined ? null : pedalKey(key);
  const effect = known ? EFFECTS[known.goes] : "does nothing";
  const name = known?.name ?? (key === " " ? "Space" : key);
  const text =
    key === undefined
      ? "Press the pedal to try it. No key has been heard yet."
      : `Last key heard: ${name}. On stage it ${effect}.`;
  return (
    <Alert role="status" text={text} testID="pedal-key">
      <Caption>{text}</Caption>
    </Alert>
  );
}
