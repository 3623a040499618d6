import type { SetupType } from '../rows';

/** Starter items that suit the same setups. */
export interface StarterGroup {
  setupTypes: SetupType[];
  /** A row's id derives from its text, so the app and the server must hold the same wording. */
  texts: string[];
}

export const EVERY_SETUP: SetupType[] = [];
export const TOWED_SETUPS: SetupType[] = ['caravan', 'camperTrailer'];
export const SELF_CONTAINED_SETUPS: SetupType[] = ['caravan', 'motorhome'];
export const POWERED_SETUPS: SetupType[] = ['caravan', 'motorhome', 'camperTrailer'];
export const UNPOWERED_SETUPS: SetupType[] = ['rooftopTent', 'tent', 'swag'];
export const CAMPING_SETUPS: SetupType[] = [...POWERED_SETUPS, ...UNPOWERED_SETUPS];
export const SELF_CATERED_SETUPS: SetupType[] = [...CAMPING_SETUPS, 'cabin'];
export const ROOM_SETUPS: SetupType[] = ['cabin', 'motel', 'resort'];
