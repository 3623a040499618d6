export interface SignedInDevice {
  id: string;
  deviceName: string;
  createdAt: string;
  isCurrent: boolean;
}

/** A login. Only its holder can read it. */
export interface Account {
  email: string | null;
  /** `null` until the account creates or joins a household. */
  personId: string | null;
  sessions: SignedInDevice[];
}
