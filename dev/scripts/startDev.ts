/** `npm run dev`: starts the app in the browser and, with `DATABASE_URL` set, the relay. */
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { config as loadEnvFile } from 'dotenv';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const APP_COMMAND = { name: 'app', command: 'npm run -s web -w dev' };
/** Each origin has its own browser storage, so the two act as two phones. */
const APP_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];
const RELAY_HOST = '127.0.0.1';
const DEFAULT_RELAY_PORT = '3000';
const RELAY_STEPS = [
  'npm run -s build -w backend',
  'npm run -s migrate -w backend',
  'npm run -s start:dev -w backend -- --preserveWatchOutput',
];

function runCommands(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  // The command that failed has already printed its error.
  result.catch(() => {
    process.exitCode = 1;
  });
}

function startAppOnly(): void {
  console.log('For the real relay, set DATABASE_URL to a PostgreSQL database (see .env.example).');
  runCommands([APP_COMMAND]);
}

function startAppAndRelay(): void {
  const port = process.env.PORT?.trim() || DEFAULT_RELAY_PORT;
  const relayUrl = `http://${RELAY_HOST}:${port}`;
  const corsOrigins = [...APP_ORIGINS, process.env.CORS_ORIGINS].filter(Boolean).join(',');
  console.log(`Relay at ${relayUrl}. ${APP_ORIGINS.join(' and ')} act as two phones.`);
  runCommands([
    { ...APP_COMMAND, env: { EXPO_PUBLIC_RELAY_URL: relayUrl } },
    {
      name: 'relay',
      command: RELAY_STEPS.join(' && '),
      env: { HOST: RELAY_HOST, PORT: port, CORS_ORIGINS: corsOrigins },
    },
  ]);
}

loadEnvFile({ path: join(ROOT_DIRECTORY, '.env'), quiet: true });
if (process.env.DATABASE_URL?.trim()) startAppAndRelay();
else startAppOnly();
