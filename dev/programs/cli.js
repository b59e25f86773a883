// Lets plain Node run the operator's command from its TypeScript source.
import { register } from "tsx/esm/api";

register();
await import("./source-cli.ts");
