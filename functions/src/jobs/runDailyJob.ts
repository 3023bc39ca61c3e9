import type { ServerContext } from '../core/context';

export async function runDailyJob(_server: ServerContext): Promise<void> {}
