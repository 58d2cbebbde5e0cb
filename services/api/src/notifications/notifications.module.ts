import { Global, Module } from '@nestjs/common';
import { InboxService } from './inbox.service';
import { NotificationsController } from './notifications.controller';
import { NotifierService } from './notifier.service';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [NotifierService, InboxService],
  exports: [NotifierService],
})
export class NotificationsModule {}
