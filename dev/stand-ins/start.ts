import express from "express";
import { Sql } from "../../server/src/db/database";
import { openPool } from "../database";
import { listen } from "../listen";
import { mountControls } from "./controls";
import { startMailbox } from "./mailbox";
import { startMobilityFeeds } from "./mobility-feeds";
import { startMoneyStandIns } from "./money";
import { openMovableClock } from "./movable-clock";
import { ALL_SWITCHES_OFF } from "./stand-in";
import { startTransitFeeds } from "./transit-feeds";

interface Options {
  databaseUrl: string;
  cityFolder: string;
  port?: number;
  lanAddress?: string;
}

/** Starts a stand-in for every outside service, on one port with the control page. */
export async function startStandIns({ databaseUrl, cityFolder, port, lanAddress }: Options) {
  const pool = openPool(databaseUrl, {
    application_name: "orloj-stand-ins",
    max: 2,
    // An instant gateway shouldn't wait for the disk.
    options: "-c synchronous_commit=off",
  });
  const sql = new Sql(pool);

  const app = express();
  const listener = await listen(app, port, lanAddress);
  const clock = await openMovableClock(sql);
  const switches = { ...ALL_SWITCHES_OFF };
  const context = { app, url: listener.url, sql, clock, switches, cityFolder };

  const mailbox = await startMailbox(context);
  const money = await startMoneyStandIns(context);
  const transitFeeds = startTransitFeeds(context);
  const mobilitySettings = await startMobilityFeeds(context);
  mountControls({ ...context, mail: mailbox.mail, ledger: money.ledger });

  return {
    url: listener.url,
    settings: { ...mailbox.settings, ...transitFeeds.settings, ...mobilitySettings },
    clock,
    switches,
    mail: mailbox.mail,
    money,
    transitFeeds,
    async stop(): Promise<void> {
      await Promise.all([listener.close(), mailbox.close()]);
      await pool.end();
    },
  };
}
