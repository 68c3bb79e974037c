import { Chip } from "@/components/ui/chip";
import { List } from "@/components/ui/list";
import { GUTTER } from "@/constants/theme";

type Props = {
  tags: string[];
  chosen: string | null;
  onChoose(tag: string | null): void;
};

export function TagFilter({ tags, chosen, onChoose }: Props) {
  if (tags.length === 0) return null;
  return (
    <List
      horizontal
      data={tags.map((id) => ({ id }))}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
      }}
      renderItem={({ item: { id: tag } }) => (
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
