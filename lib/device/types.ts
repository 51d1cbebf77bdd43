/** What each device adapter and its `.web` twin both provide. */

export interface Files {
  read(name: string): Promise<string | undefined>;
  /** A crash leaves the old text or the new, never a part. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 */
  tag: string;
  uses24Hours: boolean;
  timeZone: string | undefined;
  currency: string | undefined;
}
