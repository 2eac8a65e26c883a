import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { MagicLinkService } from './magic-link.service';

@Module({
  controllers: [AuthController],
  providers: [AuthService, MagicLinkService],
})
export class AuthModule {}
