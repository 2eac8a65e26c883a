import { Global, Module } from '@nestjs/common';
import { CircleWork } from './circle-work';
import { Departures } from './departures';

@Global()
@Module({
  providers: [CircleWork, Departures],
  exports: [CircleWork, Departures],
})
export class WorkModule {}
