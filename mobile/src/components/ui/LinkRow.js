import { ChevronRightIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import ListRow from "./ListRow";

export default function LinkRow(props) {
  return <ListRow trailing={<ChevronRightIcon size={18} color={COLORS.muted} />} {...props} />;
}
