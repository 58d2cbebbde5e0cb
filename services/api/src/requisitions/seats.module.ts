import { Module } from '@nestjs/common';
import { NoticesService } from './notices.service';
import { SeatsService } from './seats.service';

/** What other features may do to a requisition. */
@Module({ providers: [SeatsService, NoticesService], exports: [SeatsService, NoticesService] })
export class SeatsModule {}
