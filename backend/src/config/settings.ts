/** The relay's environment variables, with their defaults and validation. */
import type { ConfigService } from '@nestjs/config';
import { plainToInstance, Transform, Type } from 'class-transformer';
import {
  isFQDN,
  IsInt,
  isIP,
  Max,
  Min,
  ValidateBy,
  validateSync,
  type ValidationOptions,
} from 'class-validator';

function isPostgresUrl(value: string): boolean {
  // A Unix socket URL may have credentials and no host, which only `URL` rejects.
  return /^postgres(ql)?:\/\//.test(value) && URL.canParse(value.replace('@/', '@localhost/'));
}

function isHost(value: string): boolean {
  return isIP(value) || isFQDN(value, { require_tld: false });
}

function isHttpOrigin(value: string): boolean {
  return /^https?:\/\/[^*]+$/.test(value) && URL.parse(value)?.origin === value;
}

/** Browsers send an origin in lower case, with no default port and no trailing slash. */
function normalizeOrigin(value: string): string {
  return URL.parse(value)?.href.replace(/\/$/, '') ?? value;
}

function parseOrigins(value: string): string[] {
  return value
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(normalizeOrigin);
}

function Satisfies(predicate: (value: string) => boolean, options?: ValidationOptions) {
  const validate = (value: unknown) => typeof value === 'string' && predicate(value);
  return ValidateBy({ name: predicate.name, validator: { validate } }, options);
}

class Settings {
  @Satisfies(isPostgresUrl)
  DATABASE_URL = '';

  @Type(() => Number)
  @IsInt()
  @Min(0)
  @Max(65_535)
  PORT = 3000;

  @Satisfies(isHost)
  HOST = '127.0.0.1';

  @Type(() => Number)
  @IsInt()
  @Min(1)
  RATE_LIMIT_PER_MINUTE = 600;

  @Type(() => Number)
  @IsInt()
  @Min(0)
  TRUST_PROXY = 0;

  @Transform(({ value }) => parseOrigins(String(value)))
  @Satisfies(isHttpOrigin, { each: true })
  CORS_ORIGINS: string[] = [];
}

export type SettingsService = ConfigService<Settings, true>;

const EXPECTED_VALUES: Record<keyof Settings, string> = {
  DATABASE_URL: 'set to a PostgreSQL URL, such as postgres://user:password@127.0.0.1:5432/galpi',
  PORT: 'an integer from 0 to 65535',
  HOST: 'an IP address or a host name, such as 0.0.0.0',
  RATE_LIMIT_PER_MINUTE: 'an integer of at least 1',
  TRUST_PROXY: 'the number of proxies in front of the relay, such as 1',
  CORS_ORIGINS: 'a comma-separated list of origins, such as https://app.example.com',
};

/** Blank variables count as unset. The error never quotes a value, as one may hold a password. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const providedValues = Object.keys(EXPECTED_VALUES)
    .map((name) => [name, environment[name]?.trim()] as const)
    .filter(([, value]) => value);
  const settings = plainToInstance(Settings, Object.fromEntries(providedValues));

  const invalidNames = validateSync(settings).map((error) => error.property);
  const messages = Object.entries(EXPECTED_VALUES)
    .filter(([name]) => invalidNames.includes(name))
    .map(([name, expected]) => `${name} must be ${expected}`);
  if (messages.length > 0) throw new Error(messages.join('\n'));
  return settings;
}
