import { readConfig } from '../platform/config.ts';
import { openServices, type Services } from '../platform/services.ts';

/** Opens the database and storage that the environment names, for the length of one command. */
export async function withServices<Result>(
  command: (services: Services) => Promise<Result>,
  environment = process.env,
): Promise<Result> {
  const services = await openServices(readConfig(environment));
  try {
    return await command(services);
  } finally {
    await services.close();
  }
}
