import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { MeModule } from './me/me.module';
import { ServicesModule } from './services/services.module';
import { OperatorModule } from './operator/operator.module';

@Module({
  imports: [
    // One line for each feature.
    AuthModule,
    MeModule,
    ServicesModule,
    OperatorModule,
  ],
})
export class AppModule {}
