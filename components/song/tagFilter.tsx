import { FlatList } from "react-native";

import { Chip } from "@/components/ui/chip";
import { GUTTER } from "@/constants/theme";

type Props = {
  tags: string[];
  chosen: string | null;
  onChoose(tag: string | null): void;
};

export function TagFilter({ tags, chosen, onChoose }: Props) {
  if (tags.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={tags}
      keyExtractor={(tag) => tag}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
      }}
      renderItem={({ item: tag }) => (
        <Chip
          label={tag}
          variant={tag === chosen ? "secondary" : "outline"}
          aria-pressed={tag === chosen}
          accessibilityState={{ selected: tag === chosen }}
          onPress={() => onChoose(tag === chosen ? null : tag)}
        />
      )}
    />
  );
}
