// Every check, the quickest first. It stops at the first that fails.
import { filesIn } from "./files.js";
import { node, npm } from "./run.js";

// Given a folder named test, Node would run the helpers in it too.
function runTests(folders, { flags = [], env } = {}) {
  const files = folders.flatMap((folder) => filesIn(folder)).filter(isTest);
  if (files.length === 0) throw new Error(`No tests in ${folders.join(" or ")}`);
  node(["--test", "--test-reporter=spec", ...flags, ...files], { env });
}

const isTest = (file) => file.endsWith(".test.js");
const announce = (title) => console.log(`\n== ${title} ==`);
const ON_SQLITE = { TEST_DATABASE_URL: "" };

announce("Lint and format");
npm("run", "lint");

announce("Rules, and the server on SQLite");
runTests(["domain/test", "server/test"], { env: ON_SQLITE });

announce("The server on PostgreSQL");
if (process.env.TEST_DATABASE_URL) runTests(["server/test"]);
else console.log("Skipped: set TEST_DATABASE_URL to run it.");

announce("The app");
npm("test", "--workspace", "mobile");

announce("The app in a browser, against the server");
npm("run", "build");
runTests(["e2e"], { flags: ["--test-concurrency=1"], env: ON_SQLITE });
