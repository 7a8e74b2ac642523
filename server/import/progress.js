import { Presets, SingleBar } from "cli-progress";

const STEPS = 1000;
const READING_SHARE = 0.8;
const PLAIN_LINE_EVERY_MS = 2000;

/** Runs an import under one progress bar, or with a line now and then where there is no terminal. */
export async function withProgress(work) {
  const options = {
    format: "{stage} {bar} {percentage}%",
    stream: process.stdout,
    noTTYOutput: true,
    notTTYSchedule: PLAIN_LINE_EVERY_MS,
    clearOnComplete: true,
    // Left at false, the terminal would stay without line wrapping after Ctrl+C.
    linewrap: true,
  };
  const bar = new SingleBar(options, Presets.shades_classic);
  let isShown = false;
  // A file that is read in one go needs no bar.
  const show = (stage, done) => {
    if (isShown) bar.update(done * STEPS, { stage });
    else if (done < READING_SHARE) {
      bar.start(STEPS, done * STEPS, { stage });
      isShown = true;
    }
  };
  try {
    return await work({
      onRead: (done) => show("Reading", done * READING_SHARE),
      onStore: (done) => show("Storing", READING_SHARE + done * (1 - READING_SHARE)),
    });
  } finally {
    bar.stop();
  }
}
