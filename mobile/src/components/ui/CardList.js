import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CloudOffIcon } from "../../constants/icons";
import { GUTTER } from "../../constants/theme";
import { refresh } from "../../lib/queryClient";
import { failureText } from "../../utils/failureText";
import RowsSkeleton from "../skeletons/RowsSkeleton";
import KeyboardScroll from "./KeyboardScroll";
import Placeholder from "./Placeholder";

const keyOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/** A list with its states. `data` is undefined until loaded; `empty` holds Placeholder's props. */
export default function CardList({ data, error, onRetry = refresh, empty, ...props }) {
  const { t } = useTranslation();
  const retry = { label: t("common.retry"), onPress: onRetry };
  const waiting = error ? (
    <Placeholder icon={CloudOffIcon} title={failureText(error)} action={retry} />
  ) : (
    <RowsSkeleton />
  );
  return (
    <FlashList
      data={data ?? []}
      keyExtractor={keyOf}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={data ? <Placeholder {...empty} /> : waiting}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}

      renderScrollComponent={KeyboardScroll}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: 32 },
  gap: { height: 10 },
});
