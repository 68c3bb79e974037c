import { GUTTER } from "@/constants/theme";
import { Input, type InputProps } from "./input";

type Props = Omit<InputProps, "label">;

export function SearchInput(props: Props) {
  return (
    <Input
      label="Search"
      placeholder="Search titles, artists and tags"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      maxLength={500}
      style={{ marginHorizontal: GUTTER, marginBottom: 4 }}
      {...props}
    />
  );
}
