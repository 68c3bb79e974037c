import Plus from "lucide-react-native/icons/plus";

import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { FailureNotice } from "@/components/ui/failureNotice";
import { DurationField } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { UNTIMED_SONG } from "@/constants/limits";
import type { AddToStore } from "@/hooks/useAddToLibrary";
import { useNewSong } from "@/hooks/useNewSong";
import { songForm } from "@/lib/input/songForm";

type Props = { title: string; onCreate: AddToStore };

/** In the song picker, for a title that the library lacks. */
export function NewSongOffer({ title, onCreate }: Props) {
  const { length, setLength, create } = useNewSong(title, onCreate);
  return (
    <Card>
      <CardBody style={{ gap: 8 }}>
        <Text variant="strong" numberOfLines={2}>
          New song: {title}
        </Text>
        <DurationField
          label="Target duration"
          placeholder={UNTIMED_SONG.length}
          schema={songForm.shape.targetSec}
          value={length}
          onChangeText={setLength}
        />
        <FailureNotice failure={create.failure} isInset={false} />
        <Button
          label="Create song"
          icon={Plus}
          variant="outline"
          onPress={() => create.run()}
        />
      </CardBody>
    </Card>
  );
}
