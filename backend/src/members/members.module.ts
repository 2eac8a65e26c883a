import { Module } from '@nestjs/common';
import { ErasureService } from './erasure.service';
import { ActivityService } from './activity.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { OwnMembershipsController } from './own-memberships.controller';

@Module({
  controllers: [MembersController, OwnMembershipsController],
  providers: [ErasureService, ActivityService, MembersService],
})
export class MembersModule {}
