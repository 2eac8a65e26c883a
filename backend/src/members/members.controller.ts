import { memberSchema, type Stored } from '@family-care/domain';
import { Controller, Delete } from '@nestjs/common';
import { Allow } from '../access/allow';
import { Acting, type CircleCaller } from '../access/caller';
import { PathInput, Replies } from '../http/schemas';
import { MembersService } from './members.service';

@Controller('circles/:circleId/members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Delete(':id')
  @Allow('member')
  @Replies(memberSchema)
  remove(
    @Acting() caller: CircleCaller,
    @PathInput('id') id: string,
  ): Promise<Stored> {
    return this.members.remove(caller, id);
  }
}
