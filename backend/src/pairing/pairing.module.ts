import { Module } from '@nestjs/common';
import { CodeGuesses } from '../circles/code-guesses';
import { PairingController } from './pairing.controller';
import { PairingService } from './pairing.service';

@Module({
  controllers: [PairingController],
  providers: [CodeGuesses, PairingService],
  exports: [PairingService],
})
export class PairingModule {}
