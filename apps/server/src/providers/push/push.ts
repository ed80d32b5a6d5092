import type { Finding } from '../service';

/** One text, for everyone who reads it in the same language. */
export interface PushMessage {
  /** Names the occurrence, so that sending it again after a failure notifies nobody twice. */
  id: string;
  userIds: string[];
  title: string;
  body: string;
  /** The address of the market's logo. Only a browser shows it. */
  icon?: string;
  /** Wakes a phone that is saving power. */
  urgent: boolean;
  data: { requestId?: string; type: string };
}

export interface Push {
  send(message: PushMessage): Promise<void>;
  /** Replaces the person's device tokens. */
  setDevices(userId: string, tokens: string[]): Promise<void>;
  /** Removes the person and what was sent to them. Safe to repeat. */
  forget(userId: string): Promise<void>;
  /** Creates whatever is missing at the service. Safe to repeat. */
  setUp(): Promise<Finding[]>;
  check(): Promise<Finding[]>;
}
