import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** One process of the built server, which can be killed and started again on a new port. */
export class ServerProcess {
  url = "";
  /** How often it has ended without being killed. */
  crashes = 0;
  readonly #folder;
  readonly #environment;
  readonly #entry;
  #child?: ChildProcess;

  constructor(folder: string, environment: NodeJS.ProcessEnv, entry = "main.js") {
    this.#folder = folder;
    this.#environment = environment;
    this.#entry = entry;
  }

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  async start(): Promise<void> {
    // The build's folder holds no .env, so no real service's address can get in.
    const child = spawn(process.execPath, [this.#entry], {
      cwd: this.#folder,
      env: { ...this.#environment, PORT: "0", LOG_LEVEL: "info" },
      stdio: ["ignore", "pipe", "inherit"],
    });
    this.#child = child;

    this.url = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        if (!line.includes("Orloj is listening")) return;
        resolve(`http://127.0.0.1:${(JSON.parse(line) as { port: number }).port}`);
      });
      child.on("exit", (code) => {
        if (!child.killed) this.crashes++;
        reject(new Error(`The server ended with code ${String(code)} before it listened`));
      });
    });
  }

  async kill(): Promise<void> {
    if (this.#child?.kill("SIGKILL")) await once(this.#child, "exit");
  }
}
