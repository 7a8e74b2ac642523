import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { distanceText } from "../../utils/wording";
import CardList from "../ui/CardList";
import Sheet from "../ui/Sheet";
import VenueRow from "./VenueRow";

const keyOf = ({ venue }) => venue.id;

/** The sheet that lists venues, whatever chose them. It takes CardList's states. */
export default function VenueSheet({ title, subtitle, footer, entries, onPick, ...states }) {
  const position = useLocationStore(selectPosition);
  return (
    <Sheet list title={title} subtitle={subtitle} footer={footer}>
      <CardList
        data={entries}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <VenueRow entry={item} place={distanceText(position, item.venue)} onPress={onPick} />
        )}
        {...states}
      />
    </Sheet>
  );
}
