import { openDeviceStore } from '../registry/device-store';
import { createRegistryServer } from '../registry/registry-server';
import { addHostCheck, isLoopback } from '../server/host-check';

export interface DevicesOptions {
  readonly port: number;
  readonly host: string;
  readonly allowHost?: readonly string[];
  readonly db: string;
}

export async function devices({
  db,
  host,
  port,
  allowHost,
}: DevicesOptions): Promise<void> {
  const server = createRegistryServer(openDeviceStore(db));
  // On a network it is reached by names that only its operator knows.
  if (isLoopback(host) || allowHost)
    addHostCheck(server, [host, ...(allowHost ?? [])]);
  const address = await server.listen({ host, port });
  console.log(`The device registry is at ${address}`);
}
