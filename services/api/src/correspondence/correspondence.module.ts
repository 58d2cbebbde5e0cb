import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { EmailsController } from './emails.controller';
import { EmailsService } from './emails.service';
import { MailboxService } from './mailbox.service';
import { RepliesService } from './replies.service';

@Module({
  imports: [DocumentsModule],
  controllers: [EmailsController],
  providers: [EmailsService, RepliesService, MailboxService],
})
export class CorrespondenceModule {}
