import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme";
import { FormProblems } from "../../hooks/useProblemRef";
import KeyboardScroll from "./KeyboardScroll";

// A problem is told under its field, which must show too.
const ROOM_FOR_FIELD = 200;

const topOf = (view, content) =>
  new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));

/** Scrolls to its first problem at each new `attempt` to send it, and is `locked` meanwhile. */
export default function FormScroll({ attempt, locked, children }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const [problems] = useState(() => new Map());

  useEffect(() => {
    // The fields hear of their errors after the form does.
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all(
        [...problems.values()].map((view) => topOf(view, content.current)),
      );
      if (tops.length > 0)
        scroll.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_FOR_FIELD) });
    });
    return () => cancelAnimationFrame(frame);
  }, [attempt, problems]);

  return (
    <KeyboardScroll ref={scroll}>
      <View
        ref={content}
        collapsable={false}
        inert={locked}
        style={[styles.content, locked && styles.locked]}
      >
        <FormProblems value={problems}>{children}</FormProblems>
      </View>
    </KeyboardScroll>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: 32, gap: GUTTER },
  locked: { pointerEvents: "none" },
});
