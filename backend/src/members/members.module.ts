import { Module } from '@nestjs/common';
import { AccountErasure } from './account-erasure';
import { ActivityService } from './activity.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { OwnMembershipsController } from './own-memberships.controller';

@Module({
  controllers: [MembersController, OwnMembershipsController],
  providers: [AccountErasure, ActivityService, MembersService],
})
export class MembersModule {}
