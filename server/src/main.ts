import { config as readDotenv } from "dotenv";
import { builtRelease } from "./config/release";
import { readSettings } from "./config/settings";
import { exitWith } from "./error/operator.error";
import { surroundingsFor } from "./lifecycle";
import { serve } from "./serve";

try {
  readDotenv({ quiet: true });
  await serve(surroundingsFor(readSettings(process.env), builtRelease(import.meta.url)));
} catch (error) {
  exitWith(error);
}
