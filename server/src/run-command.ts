import type { Surroundings } from "./container";
import { OperatorError } from "./error/operator.error";
import { close, open } from "./lifecycle";

/** Runs the operator's command that the words name. */
export async function runCommand(
  surroundings: Surroundings,
  [name, ...args]: string[],
): Promise<void> {
  const container = await open(surroundings);
  try {
    const { commands } = container;
    const command = commands.find((candidate) => candidate.name === name);
    if (command?.takes.length !== args.length) {
      const usage = commands.map(
        (known) => `  ${[known.name, ...known.takes].join(" ").padEnd(30)} ${known.summary}`,
      );
      throw new OperatorError(["Commands:", ...usage].join("\n"));
    }
    await command.run(args, console.log);
  } finally {
    await close(container);
  }
}
