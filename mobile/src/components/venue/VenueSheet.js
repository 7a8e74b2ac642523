import { useEffect, useRef } from "react";
import { entryAt } from "@nightlife/domain/scene/timeline.js";
import { useShownNight } from "../../hooks/useNight";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { distanceText } from "../../utils/wording";
import CardList from "../ui/CardList";
import Sheet from "../ui/Sheet";
import VenueRow from "./VenueRow";

/**
 * The sheet that lists venues of the city on screen, at the chosen hour or `atNow`. It takes
 * CardList's states, and returns to its top when `listKey` changes.
 */
export default function VenueSheet({
  title,
  subtitle,
  header,
  footer,
  venues,
  atNow,
  listKey,
  onPick,
  ...states
}) {
  const position = useLocationStore(selectPosition);
  const { table, wheel, step } = useShownNight();
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  return (
    <Sheet list share={header ? 1 : 0.7} title={title} subtitle={subtitle} footer={footer}>
      {header}
      <CardList
        ref={list}
        data={venues}
        renderItem={({ item }) => (
          <VenueRow
            entry={entryAt(table, wheel[atNow ? 0 : step], table.rowById.get(item.id))}
            place={distanceText(position, item)}
            address={header && item.address}
            onPress={onPick}
          />
        )}
        {...states}
      />
    </Sheet>
  );
}
