import { join } from "node:path";
import { buildServer } from "./build-server";

await buildServer(join(import.meta.dirname, "../dist"));
console.log("Built server/dist");
