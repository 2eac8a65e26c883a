import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccessGuard } from '../access/access.guard';
import { GuessLimiter } from '../access/guess-limiter';
import { Database } from '../db/database';
import { HealthController } from '../health/health.controller';
import { ErrorFilter } from '../http/error.filter';
import { Settings } from '../settings';
import { Clock } from './clock';
import { LiveHints } from './live-hints';
import { Log } from './log';
import { Mailer } from './mailer';
import { PublicUrl } from './public-url';
import { TimedJobs } from './timed-jobs';

export type Surroundings = {
  settings: Settings;
  clock: Clock;
  database: Database;
  log: Log;
  publicUrl: PublicUrl;
};

/** What every feature may inject without importing anything. */
@Module({
  imports: [ScheduleModule.forRoot()],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class PlatformModule {
  static within(given: Surroundings): DynamicModule {
    const providers = [
      { provide: Settings, useValue: given.settings },
      { provide: Clock, useValue: given.clock },
      { provide: Database, useValue: given.database },
      { provide: Log, useValue: given.log },
      { provide: PublicUrl, useValue: given.publicUrl },
      GuessLimiter,
      LiveHints,
      Mailer,
      TimedJobs,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers,
      exports: providers,
    };
  }
}
