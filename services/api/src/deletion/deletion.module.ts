import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module';
import { ApplicantRequestsService } from './applicant-requests.service';
import { DeletionController } from './deletion.controller';
import { DeletionRequestsService } from './deletion-requests.service';
import { DueRequestsService } from './due-requests.service';
import { ErasureService } from './erasure.service';
import { PrivacyController } from './privacy.controller';

@Module({
  imports: [MembersModule],
  controllers: [DeletionController, PrivacyController],
  providers: [ApplicantRequestsService, DeletionRequestsService, DueRequestsService, ErasureService],
})
export class DeletionModule {}
