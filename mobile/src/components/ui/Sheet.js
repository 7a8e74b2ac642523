import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { XIcon } from "../../constants/icons";
import { COLORS, GUTTER, RADII } from "../../constants/theme";
import RoundButton from "./RoundButton";
import Typography from "./Typography";

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG = 110;

/**
 * A screen that slides up over the last, to at most a `share` of its height. A `list` takes all of
 * that, and does its own scrolling. With `clear`, what lies above it is not dimmed.
 */
export default function Sheet({
  title,
  titleVariant = "title",
  subtitle,
  footer,
  list,
  share = 1,
  clear,
  children,
}) {
  const focused = useIsFocused();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const room = Math.min(height * share, height - insets.top - 20);
  const drop = useSharedValue(height);
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const close = () => navigation.isFocused() && navigation.goBack();
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY * 0.15 < CLOSING_DRAG) drop.set(withTiming(0, SLIDE));
      else drop.set(withTiming(height, SLIDE, () => scheduleOnRN(close)));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <View style={[styles.screen, !clear && styles.scrim, !focused && styles.covered]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          { [list ? "height" : "maxHeight"]: room, paddingBottom: insets.bottom },
          slide,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <View style={styles.titles}>
                <Typography variant={titleVariant} role="heading">
                  {title}
                </Typography>
                {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
              </View>
              <RoundButton icon={XIcon} label={t("common.close")} onPress={close} />
            </View>
          </View>
        </GestureDetector>
        {list ? (
          children
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "flex-end" },
  scrim: { backgroundColor: COLORS.scrim },
  // One sheet shows at a time, so that a list does not hide the pin of the venue opened from it.
  covered: { opacity: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  top: {
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.fill,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.outline,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  body: { padding: GUTTER, gap: 18 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: COLORS.fill,
  },
});
