import { readSettings } from "../../server/src/config/settings";
import { exitWith } from "../../server/src/error/operator.error";
import { surroundingsFor } from "../../server/src/lifecycle";
import { runCommand } from "../../server/src/run-command";
import { createDatabaseIfMissing, databaseUrl } from "../database";
import { sourceRelease } from "../release";
import { devEnvironment } from "../settings";

try {
  await createDatabaseIfMissing(databaseUrl());
  const port = Number(process.env.PORT ?? 3000);
  const settings = readSettings({
    TIMETABLE_FEED: process.env.TIMETABLE_FEED,
    ...devEnvironment({
      databaseUrl: databaseUrl(),
      apiUrl: `http://localhost:${port}`,
      standInsUrl: `http://localhost:${port + 1}`,
    }),
  });
  await runCommand(surroundingsFor(settings, sourceRelease), process.argv.slice(2));
} catch (error) {
  exitWith(error);
}
