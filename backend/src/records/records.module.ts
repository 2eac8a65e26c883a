import { Global, Module } from '@nestjs/common';
import { CirclesModule } from '../circles/circles.module';
import { ChangesService } from './changes.service';
import { CircleWork } from './circle-work';
import { Departures } from './departures';
import { kindControllers } from './kind-controllers';
import { ListsService } from './lists.service';
import { RecordsController } from './records.controller';
import { WritesService } from './writes.service';

@Global()
@Module({
  imports: [CirclesModule],
  controllers: [RecordsController, ...kindControllers],
  providers: [
    ChangesService,
    CircleWork,
    Departures,
    ListsService,
    WritesService,
  ],
  exports: [CircleWork, Departures],
})
export class RecordsModule {}
