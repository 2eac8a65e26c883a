import { Module } from '@nestjs/common';
import { CirclesController } from './circles.controller';
import { CirclesService } from './circles.service';
import { CodeGuesses } from './code-guesses';

@Module({
  controllers: [CirclesController],
  providers: [CirclesService, CodeGuesses],
  exports: [CirclesService],
})
export class CirclesModule {}
