import type { ReactElement } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";

import { SCROLL_PROPS } from "@/components/ui/scroll";
import { Caption } from "@/components/ui/text";
import { GUTTER } from "@/constants/theme";
import type { EntryRows } from "@/hooks/useEntryRows";
import { startInWords, withTimes } from "@/lib/input/setTimes";
import { EntryCard } from "./entryCard";

type Props = {
  entries: EntryRows;
  /** HH:mm, if the set has a time. */
  setTime: string | undefined;
  header: ReactElement;
  footer: ReactElement;
};

// On the web a grab hides the scrollbar. Rows that took its room would rewrap.
const LIST_STYLE = { flex: 1, scrollbarGutter: "stable" };

/** Relies on the fixes to react-native-draggable-flatlist in patches/. */
export function EntryList({
  entries: { rows, edit },
  setTime,
  header,
  footer,
}: Props) {
  return (
    <DraggableFlatList
      {...SCROLL_PROPS}
      // The list does not redraw a row whose index alone has changed.
      data={withTimes(rows).map(({ row, startSec, blockSec }, index) => ({
        row,
        index,
        start: startInWords(startSec, setTime),
        blockSec,
      }))}
      keyExtractor={({ row }) => row.id}
      renderItem={({ item, drag, isActive }) => (
        <EntryCard {...item} edit={edit} isDragged={isActive} onGrab={drag} />
      )}
      onDragEnd={({ from, to }) => edit.move(from, to)}
      // Without it, the list's pan gesture takes touches meant for scrolling.
      activationDistance={12}
      // With the default spring, rows make way too slowly for a quick drag.
      animationConfig={{ mass: 0.2, stiffness: 400, damping: 20 }}
      containerStyle={{ flex: 1 }}
      style={LIST_STYLE}
      contentContainerStyle={{ padding: GUTTER, paddingTop: 8 }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <Caption style={{ paddingBottom: 12 }}>
          A set needs at least one entry before it can start.
        </Caption>
      }
    />
  );
}
