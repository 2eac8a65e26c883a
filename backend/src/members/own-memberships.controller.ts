import { activityInput } from '@family-care/domain';
import { Controller, HttpCode, Put } from '@nestjs/common';
import type { z } from 'zod';
import { Allow } from '../access/allow';
import { Acting, type Caller } from '../access/caller';
import { Input } from '../http/schemas';
import { ActivityService } from './activity.service';

/** The routes under `/me` that reach into the user's circles. */
@Controller('me')
export class OwnMembershipsController {
  constructor(private readonly activity: ActivityService) {}

  @Put('activity')
  @HttpCode(204)
  @Allow('signedIn')
  recordActivity(
    @Acting() caller: Caller,
    @Input(activityInput) input: z.output<typeof activityInput>,
  ): Promise<void> {
    return this.activity.record(caller, input);
  }
}
