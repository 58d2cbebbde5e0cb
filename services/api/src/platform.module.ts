import { Module, type DynamicModule } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { Config } from './config/config';
import { Database } from './database/database';
import { Events } from './events/events';
import { Jobs } from './jobs/jobs';
import { Courier } from './mail/courier';
import { Mail } from './mail/mail';
import { RateLimits } from './rate-limits/rate-limits';
import { Vault } from './secrets/vault';
import { Files } from './storage/files';
import { FilesController } from './storage/files.controller';

/** The plumbing that every feature may ask for. */
@Module({})
export class PlatformModule {
  static with(config: Config): DynamicModule {
    const services = [Database, Events, Jobs, Vault, Files, Courier, Mail, RateLimits];
    return {
      module: PlatformModule,
      global: true,
      imports: [DiscoveryModule],
      controllers: [FilesController],
      providers: [{ provide: Config, useValue: config }, ...services],
      exports: [Config, ...services],
    };
  }
}
