import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { useUsualLengths } from "@/hooks/useUsualLengths";
import { formatMinutes } from "@/lib/format";

type Props = { songId: string; onUse(typed: string): void };

export function UsualLengthOffer({ songId, onUse }: Props) {
  const usual = useUsualLengths([songId])?.get(songId);
  if (!usual) return null;
  const length = formatMinutes(usual.sec);
  const leftOut =
    usual.leftOut > 0 ? `, leaving out ${usual.leftOut} far off the rest` : "";
  return (
    <Card>
      <CardBody>
        <Row wraps>
          <Figure
            label="Usually"
            size="large"
            testID="song-usual"
            value={length}
          />
          <Button
            label="Use usual length"
            variant="outline"
            size="small"
            onPress={() => onUse(length)}
          />
        </Row>
        <Caption>{`From its last ${usual.plays} plays${leftOut}.`}</Caption>
      </CardBody>
    </Card>
  );
}
