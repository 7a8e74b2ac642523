import { memo } from "react";
import { useTranslation } from "react-i18next";
import NameTag, { TAG_ANCHORS } from "../NameTag";
import UserDot, { USER_DOT_RADIUS } from "../UserDot";
import ViewMarker, { CENTRED } from "./ViewMarker";

/** Android has no marker that lets taps through, so this one passes them on. */
function UserMarker({ position, pretending, onPress }) {
  const { t } = useTranslation();
  const label = t(pretending ? "map.pretend" : "map.you");
  return (
    <>
      <ViewMarker
        point={position}
        anchor={CENTRED}
        tappable={false}
        onPress={() => onPress(position)}
        accessibilityLabel={label}
      >
        <UserDot />
      </ViewMarker>
      {pretending && (
        <ViewMarker key={label} point={position} anchor={TAG_ANCHORS.below} tappable={false}>
          <NameTag text={label} side="below" gap={USER_DOT_RADIUS} />
        </ViewMarker>
      )}
    </>
  );
}

export default memo(UserMarker);
