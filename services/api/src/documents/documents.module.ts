import { Module } from '@nestjs/common';
import { CandidatesModule } from '../candidates/candidates.module';
import { ReaderPool } from '../cv/reader-pool';
import { CvReadingService } from './cv-reading.service';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';
import { PdfViewerController } from './pdf-viewer.controller';
import { RecordFilesService } from './record-files.service';
import { UploadsService } from './uploads.service';

@Module({
  imports: [CandidatesModule],
  controllers: [DocumentsController, PdfViewerController],
  providers: [DocumentsService, UploadsService, RecordFilesService, CvReadingService, ReaderPool],
  exports: [DocumentsService, UploadsService],
})
export class DocumentsModule {}
