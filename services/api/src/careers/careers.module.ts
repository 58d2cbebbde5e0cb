import { Module } from '@nestjs/common';
import { CandidatesModule } from '../candidates/candidates.module';
import { DocumentsModule } from '../documents/documents.module';
import { ApplyingService } from './applying.service';
import { CareersPageService } from './careers-page.service';
import { CareersController } from './careers.controller';
import { PostingsService } from './postings.service';

@Module({
  imports: [CandidatesModule, DocumentsModule],
  controllers: [CareersController],
  providers: [CareersPageService, PostingsService, ApplyingService],
})
export class CareersModule {}
