import { serve } from "./commands/serve";
import { readSettings } from "./config/settings";

async function main(): Promise<void> {
  await serve(readSettings(process.env));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
