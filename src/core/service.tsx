import { createContext, type Provider, useContext } from 'react';

/**
 * A slot for something that the wiring builds:
 * `const [RoutesProvider, useRoutes] = createService<Routes>('routes')`.
 */
export function createService<T>(
  name: string
): readonly [Provider<T | null>, () => T] {
  const Slot = createContext<T | null>(null);
  Slot.displayName = name;

  function useService(): T {
    const service = useContext(Slot);
    if (service === null) throw new Error(`Nothing provides "${name}".`);
    return service;
  }

  return [Slot.Provider, useService];
}
