import { createContext, type Provider, useContext } from 'react';

/**
 * A React context for something that the wiring builds:
 * `const [RoutesProvider, useRoutes] = createService<Routes>('routes')`.
 */
export function createService<T>(
  name: string
): readonly [Provider<T | null>, () => T] {
  const Context = createContext<T | null>(null);
  Context.displayName = name;

  function useService(): T {
    const service = useContext(Context);
    if (service === null) throw new Error(`Nothing provides "${name}".`);
    return service;
  }

  return [Context.Provider, useService];
}
