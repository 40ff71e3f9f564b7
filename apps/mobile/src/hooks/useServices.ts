import { createContext, use } from 'react';
import type { Device } from '../infrastructure/device';
import type { Account } from '../sync/account';
import type { Engine } from '../sync/engine';

interface Services {
  device: Device;
  engine: Engine;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component is outside the app.');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}

export function useEngine(): Engine {
  return useServices().engine;
}

/** For the screens of a signed-in user. */
export function useAccount(): Account {
  const { account } = useEngine();
  if (!account) throw new Error('Nobody is signed in.');
  return account;
}
