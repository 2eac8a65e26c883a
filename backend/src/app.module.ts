import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { MeModule } from './me/me.module';

@Module({
  imports: [
    // One line for each feature.
    AuthModule,
    MeModule,
  ],
})
export class AppModule {}
