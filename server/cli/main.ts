import { Command } from "commander";
import packageJson from "@/package.json" with { type: "json" };
import { account } from "./account";
import { backup, restore } from "./backups";
import { explain } from "./explain";
import { demo, serve } from "./run-server";
import { readSettings, SETTINGS_HELP } from "./settings";

const program = new Command("home-services")
  .description(packageJson.description)
  .version(packageJson.version)
  .addHelpText("afterAll", SETTINGS_HELP);

program
  .command("serve")
  .description("run the API, with the web app under /app")
  .action(() => serve(readSettings()));

program
  .command("demo")
  .description(
    "run in memory, with sample data, test cards and simulated providers",
  )
  .option("--empty", "leave out the sample data and the simulation", false)
  .action(({ empty }) => demo(readSettings(), empty));

program
  .command("backup")
  .description("copy all data to a new file")
  .argument("<file>")
  .action((file) => backup(readSettings(), file));

program
  .command("restore")
  .description("load a backup into an empty database of either kind")
  .argument("<file>")
  .action((file) => restore(readSettings(), file));

program
  .command("account")
  .description("give an account a new password, and print it")
  .argument("<phone...>", "with its country code, such as +44 20 7946 0958")
  .option("--operator", "grant the operator role instead", false)
  .action((parts: string[], { operator }) =>
    account(readSettings(), parts.join(" "), operator),
  );

try {
  await program.parseAsync();
} catch (error) {
  const line = explain(error);
  console.error("home-services:", line ?? error);
  process.exit(1);
}
