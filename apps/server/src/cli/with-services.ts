import { readConfig } from '../platform/config.ts';
import { openServices, type Services } from '../platform/services.ts';

/** Opens the database and storage that the environment names, for the length of one command. */
export async function withServices<Result>(command: (services: Services) => Promise<Result>): Promise<Result> {
  const services = await openServices(readConfig(process.env));
  try {
    return await command(services);
  } finally {
    await services.close();
  }
}
