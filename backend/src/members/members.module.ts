import { Module } from '@nestjs/common';
import { ActivityService } from './activity.service';
import { OwnMembershipsController } from './own-memberships.controller';

@Module({
  controllers: [OwnMembershipsController],
  providers: [ActivityService],
})
export class MembersModule {}
