import { openDeviceStore } from '../registry/device-store';
import { createRegistryServer } from '../registry/registry-server';

export interface DevicesOptions {
  readonly port: number;
  readonly host: string;
  readonly db: string;
}

export async function devices({ db, ...at }: DevicesOptions): Promise<void> {
  const address = await createRegistryServer(openDeviceStore(db)).listen(at);
  console.log(`The device registry is at ${address}`);
}
