import { Module } from '@nestjs/common';
import { PoliciesService } from './policies.service';
import { ServicesService } from './services.service';

/** Its controllers answer under `/requests`, so RequestsModule mounts them. */
@Module({
  providers: [ServicesService, PoliciesService],
  exports: [ServicesService, PoliciesService],
})
export class ServicesModule {}
