// What open forms hold, by the key of their route, so that it can outlast the end of a session.
import { navigationRef } from "./navigation";

export const draftReaders = new Map();
export const keptDrafts = new Map();

/** Notes the open screens and what was typed in them. Returns what brings them back, or null. */
export function setWorkAside() {
  if (draftReaders.size === 0) return null;
  const screens = navigationRef.getRootState();
  const drafts = Array.from(draftReaders, ([key, read]) => [key, read()]);
  return () => {
    for (const [key, draft] of drafts) keptDrafts.set(key, draft);
    navigationRef.resetRoot(screens);
  };
}
