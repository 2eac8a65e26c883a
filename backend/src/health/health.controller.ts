import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Allow } from '../access/allow';
import { Database } from '../db/database';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Allow('anyone')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.db.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
