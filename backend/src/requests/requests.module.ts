import {
  Module,
  type MiddlewareConsumer,
  type NestModule,
} from '@nestjs/common';
import compression from 'compression';
import { PoliciesController } from '../services/policies.controller';
import { ServicesController } from '../services/services.controller';
import { ServicesModule } from '../services/services.module';
import { RequestKeeper } from './request-keeper';
import { RequestUpkeep } from './request-upkeep';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';

@Module({
  imports: [ServicesModule],
  // Routes match in this order, and `/requests/:id` would take the others'.
  controllers: [ServicesController, PoliciesController, RequestsController],
  providers: [RequestKeeper, RequestUpkeep, RequestsService],
})
export class RequestsModule implements NestModule {
  /** The catalogue is some 35 kB of prose, and phones fetch it often. */
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(compression()).forRoutes('requests/services');
  }
}
