import { config as readDotenv } from "dotenv";
import { builtRelease } from "./config/release";
import { readSettings } from "./config/settings";
import { exitWith } from "./error/operator.error";
import { surroundingsFor } from "./lifecycle";
import { runCommand } from "./run-command";

try {
  readDotenv({ quiet: true });
  const surroundings = surroundingsFor(readSettings(process.env), builtRelease(import.meta.url));
  await runCommand(surroundings, process.argv.slice(2));
} catch (error) {
  exitWith(error);
}
