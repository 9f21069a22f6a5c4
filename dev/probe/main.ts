/** `npm run -s probe -- <command>`: the app's own logic over JSON Lines, one output row per input row. */
import { createInterface } from 'node:readline';
import { HOLIDAY_COMMANDS } from './holidays';
import { LINE_COMMANDS } from './lines';
import { ROOM_COMMANDS } from './rooms';

type ProbeCommand = (row: unknown) => unknown;

const COMMANDS = new Map<string, ProbeCommand>(
  Object.entries({ ...LINE_COMMANDS, ...ROOM_COMMANDS, ...HOLIDAY_COMMANDS }),
);

async function answerRow(command: ProbeCommand, json: string): Promise<unknown> {
  try {
    return await command(JSON.parse(json));
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

async function runProbe(commandName = ''): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) {
    console.error(`Usage: npm run -s probe -- <${[...COMMANDS.keys()].join('|')}> < rows.jsonl`);
    process.exitCode = 2;
    return;
  }
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const json = line.trim();
    if (json !== '') console.log(JSON.stringify(await answerRow(command, json)));
  }
}

void runProbe(process.argv[2]);
