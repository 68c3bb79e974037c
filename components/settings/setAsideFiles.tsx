import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { FailureNotice } from "@/components/ui/failureNotice";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import {
  useSetAsideFiles,
  useShareSetAsideFile,
  type SetAsideFile,
} from "@/hooks/useRecovery";
import { Section } from "./section";

export function SetAsideFiles() {
  const files = useSetAsideFiles();
  if (!files?.length) return null;
  return (
    <Section title="Damaged data">
      <Caption>
        The app could not read these SQLite files, and has kept them. A repair
        tool may get something back from them.
      </Caption>
      {files.map((file) => (
        <FileRow key={file.name} file={file} />
      ))}
    </Section>
  );
}

function FileRow({ file }: { file: SetAsideFile }) {
  const share = useShareSetAsideFile(file);
  return (
    <Card testID="damaged-file">
      <CardBody>
        <Row>
          <Column fills>
            <Text variant="label">{file.name}</Text>
          </Column>
          <Button
            label="Share"
            accessibilityHint={file.name}
            variant="link"
            size="small"
            onPress={() => share.run()}
          />
        </Row>
        <FailureNotice failure={share.failure} isInset={false} />
      </CardBody>
    </Card>
  );
}
