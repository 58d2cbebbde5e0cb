import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import { readSettings } from '../config/settings';
import { openDatabase } from '../database/open-database';

/** Runs a command on the product's own services, whether or not a server is running. */
export async function withServices<Result>(
  work: (app: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(readSettings(process.env));
  try {
    const app = await NestFactory.createApplicationContext(AppModule.with(database.config), {
      abortOnError: false,
      logger: false,
    });
    return await work(app).finally(() => app.close());
  } finally {
    await database.close();
  }
}
