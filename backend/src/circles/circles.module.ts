import { Module } from '@nestjs/common';
import { PairingModule } from '../pairing/pairing.module';
import { CirclesController } from './circles.controller';
import { CirclesService } from './circles.service';
import { CodeGuesses } from './code-guesses';

@Module({
  imports: [PairingModule],
  controllers: [CirclesController],
  providers: [CirclesService, CodeGuesses],
  exports: [CirclesService],
})
export class CirclesModule {}
