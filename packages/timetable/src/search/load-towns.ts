import type { MarketCode } from '../markets/market';
import type { TownList } from '../places/gazetteer-format';

/** Loaded on demand, which keeps the towns out of start-up. */
export const LOAD_TOWNS: Readonly<
  Record<MarketCode, () => Promise<{ default: TownList }>>
> = {
  AT: () => import('../../assets/towns/AT.json'),
  AU: () => import('../../assets/towns/AU.json'),
  BE: () => import('../../assets/towns/BE.json'),
  CA: () => import('../../assets/towns/CA.json'),
  CH: () => import('../../assets/towns/CH.json'),
  DE: () => import('../../assets/towns/DE.json'),
  ES: () => import('../../assets/towns/ES.json'),
  FI: () => import('../../assets/towns/FI.json'),
  FR: () => import('../../assets/towns/FR.json'),
  GB: () => import('../../assets/towns/GB.json'),
  HR: () => import('../../assets/towns/HR.json'),
  IE: () => import('../../assets/towns/IE.json'),
  IT: () => import('../../assets/towns/IT.json'),
  NL: () => import('../../assets/towns/NL.json'),
  NO: () => import('../../assets/towns/NO.json'),
  PL: () => import('../../assets/towns/PL.json'),
  PT: () => import('../../assets/towns/PT.json'),
  SE: () => import('../../assets/towns/SE.json'),
  US: () => import('../../assets/towns/US.json'),
};
