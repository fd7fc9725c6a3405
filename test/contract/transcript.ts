import type { AxiosInstance, AxiosResponse } from 'axios';

// The two servers generate these independently, so only their presence is compared.
const VOLATILE_KEYS =
  /^(createdAt|updatedAt|joinedAt|expiresAt|exportedAt|imageUrl|thumbnailUrls?)$/;
const GENERATED_VALUE = /[0-9a-f-]{36}|(?<=\/(?:l|i|join|invites)\/)[\w-]{21}/g;
const TIMESTAMP = /^\d{4}-\d\d-\d\dT/;

/** Records the responses of one server in a form that can be compared with another server's. */
export class Transcript {
  readonly entries: unknown[] = [];
  private readonly aliases = new Map<string, string>();

  constructor(private readonly serverUrl: string) {}

  recordResponses(http: AxiosInstance) {
    http.interceptors.response.use(
      response => this.recordResponse(response, response.data),
      error => {
        // The app translates errors by code and ignores their message.
        this.recordResponse(error.response, error.response.data.code);
        throw error;
      },
    );
  }

  private recordResponse(response: AxiosResponse, body: unknown) {
    const { config, status } = response;
    this.entries.push(
      this.normalizeValue({ request: `${config.method} ${config.url}`, status, body }),
    );
    return response;
  }

  /** Numbers ids and tokens by first occurrence, so that references between them are compared. */
  private getAlias(value: string): string {
    const alias = this.aliases.get(value) ?? `#${this.aliases.size}`;
    this.aliases.set(value, alias);
    return alias;
  }

  private normalizeValue(value: unknown, key = ''): unknown {
    if (Array.isArray(value)) {
      return value.map(element => this.normalizeValue(element, key));
    }
    if (typeof value === 'object' && value !== null) {
      // The in-memory server does not word reminders as the Go server does.
      const fields = 'sendAt' in value ? { ...value, title: '', body: '' } : value;
      return Object.fromEntries(
        Object.entries(fields)
          .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey))
          .map(([fieldKey, field]) => [fieldKey, this.normalizeValue(field, fieldKey)]),
      );
    }
    return typeof value === 'string' && value ? this.normalizeText(value, key) : value;
  }

  private normalizeText(text: string, key: string): string {
    if (VOLATILE_KEYS.test(key)) {
      return key;
    }
    if (TIMESTAMP.test(text)) {
      // A time that was computed from a date is on the hour. Any other was read from the clock.
      return Date.parse(text) % 3_600_000 === 0 ? new Date(text).toISOString() : key;
    }
    if (/token$/i.test(key)) {
      return this.getAlias(text);
    }
    return text.replace(this.serverUrl, '').replace(GENERATED_VALUE, match => this.getAlias(match));
  }
}
