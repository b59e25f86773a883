import { randomInt } from "node:crypto";
import { parseArgs } from "node:util";
import Joi from "joi";
import { exitWith, messageOf, OperatorError } from "../../server/src/error/operator.error";
import { runChaos, type ChaosPlan } from "./run";

const MISMATCHES_SHOWN = 30;

function readPlan(): ChaosPlan {
  const text = { type: "string" } as const;
  const count = Joi.number().integer().min(0);
  const plan = Joi.object<ChaosPlan, true>({
    sessions: count.default(2000),
    kills: count.default(50),
    seed: count.default(randomInt(1e9)),
  });
  try {
    const { values } = parseArgs({ options: { sessions: text, kills: text, seed: text } });
    return Joi.attempt({ ...values }, plan);
  } catch (error) {
    throw new OperatorError(
      `${messageOf(error)}\nUsage: npm run chaos -- [--sessions N] [--kills N] [--seed N]`,
    );
  }
}

try {
  const plan = readPlan();
  console.log(`Chaos: ${plan.sessions} sessions, ${plan.kills} kills, seed ${plan.seed}`);
  // Ctrl-C still has the servers stopped and the database dropped.
  const ctrlC = new AbortController();
  process.on("SIGINT", () => ctrlC.abort(new OperatorError("Interrupted.")));
  const onlooker = { report: console.log, interrupted: ctrlC.signal };
  const { tally, mismatches } = await runChaos(plan, onlooker);
  for (const [name, count] of Object.entries(tally))
    console.log(`${String(count).padStart(8)}  ${name}`);

  if (mismatches.length > 0) {
    const shown = mismatches.slice(0, MISMATCHES_SHOWN);
    throw new OperatorError(
      [`FAILED with ${mismatches.length} mismatches:`, ...shown].join("\n  "),
    );
  }
  console.log("The gateway, the registry, the payments and the documents agree to the haléř.");
} catch (error) {
  exitWith(error);
}
