import {
  circleChangeInput,
  circleInput,
  circleSchema,
  codeInput,
  PAIRING_CODE_LENGTH,
  type Circle,
} from '@family-care/domain';
import { Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { z } from 'zod';
import { Allow } from '../access/allow';
import {
  Acting,
  Network,
  type Caller,
  type CircleCaller,
} from '../access/caller';
import { Input, Replies } from '../http/schemas';
import { PairingService } from '../pairing/pairing.service';
import { CirclesService } from './circles.service';
import { CodeGuesses } from './code-guesses';

@Controller('circles')
export class CirclesController {
  constructor(
    private readonly circles: CirclesService,
    private readonly pairing: PairingService,
    private readonly guesses: CodeGuesses,
  ) {}

  @Get()
  @Allow('signedIn')
  @Replies(z.array(circleSchema))
  list(@Acting() caller: Caller): Promise<Circle[]> {
    return this.circles.list(caller);
  }

  @Post()
  @Allow('account')
  @Replies(circleSchema)
  create(
    @Acting() caller: Caller,
    @Input(circleInput) { name }: z.output<typeof circleInput>,
  ): Promise<Circle> {
    return this.circles.create(caller, name);
  }

  @Post('join')
  @HttpCode(200)
  @Allow('account')
  @Replies(circleSchema)
  join(
    @Acting() caller: Caller,
    @Input(codeInput) { code }: z.output<typeof codeInput>,
    @Network() network: string,
  ): Promise<Circle> {
    const { userId } = caller;
    const sort = code.length === PAIRING_CODE_LENGTH ? 'pairing' : 'invite';
    return this.guesses.attempt({ sort, network, userId }, () =>
      sort === 'pairing'
        ? this.pairing.join(caller, code)
        : this.circles.join(caller, code),
    );
  }

  @Get(':circleId')
  @Allow('member')
  @Replies(circleSchema)
  read(@Acting() caller: CircleCaller): Promise<Circle> {
    return this.circles.read(caller);
  }

  @Patch(':circleId')
  @Allow('admin')
  @Replies(circleSchema)
  change(
    @Acting() caller: CircleCaller,
    @Input(circleChangeInput) input: z.output<typeof circleChangeInput>,
  ): Promise<Circle> {
    return this.circles.change(caller, input);
  }

  @Post(':circleId/invite-code')
  @HttpCode(200)
  @Allow('admin')
  @Replies(circleSchema)
  renewInvite(@Acting() caller: CircleCaller): Promise<Circle> {
    return this.circles.renewInvite(caller);
  }
}
