import { Module } from '@nestjs/common';
import { EmbeddedUpkeep } from './embedded-upkeep';
import { TaskArchive } from './task-archive';

@Module({ providers: [EmbeddedUpkeep, TaskArchive] })
export class UpkeepModule {}
